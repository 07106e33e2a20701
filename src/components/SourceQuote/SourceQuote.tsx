import { View } from 'react-native';
import { Text } from '../Text/Text';
import { useStyles } from './SourceQuote.styles';

/** Shows the words that an event or task was read from. */
export function SourceQuote({ text }: { text: string | null }) {
  const styles = useStyles();
  if (text === null) return null;
  return (
    <View style={styles.quote}>
      <Text variant="caption" color="secondaryText">
        “{text}”
      </Text>
    </View>
  );
}
