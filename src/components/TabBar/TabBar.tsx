import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import type { TabParamList } from '../../navigation/routes';
import { selectReviewCount } from '../../store/review/reviewSelectors';
import { getBottomMargin } from '../../theme/metrics';
import { useTextLayout } from '../../theme/useTextLayout';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './TabBar.styles';

const MAX_BADGE_COUNT = 99;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { isLargeText } = useTextLayout();
  const reviewCount = useAppSelector(selectReviewCount);
  const bottomMargin = getBottomMargin(insets.bottom);

  const renderTab = (
    name: keyof TabParamList,
    icon: LucideIcon,
    badgeCount = 0,
  ) => {
    const route = state.routes.find(candidate => candidate.name === name);
    const isSelected = route === state.routes[state.index];
    const color = isSelected ? 'primary' : 'secondaryText';
    const selectTab = () => {
      navigation.emit({
        type: 'tabPress',
        target: route?.key,
        canPreventDefault: true,
      });
      navigation.navigate(name);
    };
    return (
      <Touchable
        role="tab"
        aria-label={badgeCount > 0 ? `${name}, ${badgeCount} waiting` : name}
        aria-selected={isSelected}
        style={styles.tab}
        onPress={selectTab}
      >
        <Icon glyph={icon} size={isLargeText ? 30 : 23} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text variant="tab" color="onPrimary" maxFontSizeMultiplier={1}>
              {badgeCount > MAX_BADGE_COUNT
                ? `${MAX_BADGE_COUNT}+`
                : badgeCount}
            </Text>
          </View>
        )}
        {!isLargeText && (
          <Text variant="tab" color={color} numberOfLines={1}>
            {name}
          </Text>
        )}
      </Touchable>
    );
  };

  return (
    <>
      <View style={[styles.underlay, { height: bottomMargin }]} />
      <View style={[styles.bar, { bottom: bottomMargin }]}>
        <View role="tablist" style={styles.tabs}>
          {renderTab('Library', Images)}
          {renderTab('Review', Inbox, reviewCount)}
          <View style={styles.addButtonSpace} />
          {renderTab('Tasks', ListChecks)}
          {renderTab('Settings', Settings)}
        </View>
        <Touchable
          aria-label="Add screenshots"
          style={styles.addButton}
          onPress={() => navigation.navigate('Picker')}
        >
          <Icon glyph={Plus} size={28} color="onPrimary" />
        </Touchable>
      </View>
    </>
  );
}
