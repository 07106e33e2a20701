import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, View } from 'react-native';
import { MAX_FONT_SCALE } from '../../theme/useTextLayout';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../Icon/Icon';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './SearchField.styles';

const LABEL = 'Search your screenshots';

/** Looks like the search field, and opens Search. */
export function SearchButton() {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.field}
      onPress={() => navigation.navigate('Search')}
    >
      <Icon glyph={Search} color="secondaryText" />
      <Text color="secondaryText" numberOfLines={1}>
        {LABEL}
      </Text>
    </Touchable>
  );
}

export function SearchField({
  query,
  onChange,
}: {
  query: string;
  onChange: (query: string) => void;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.field, styles.activeField]}>
      <Icon glyph={Search} />
      <TextInput
        role="searchbox"
        aria-label={LABEL}
        placeholder="Search"
        placeholderTextColor={colors.secondaryText}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        returnKeyType="search"
        value={query}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          variant="plain"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
