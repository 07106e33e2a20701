import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBottomMargin, TAB_BAR_HEIGHT } from '../theme/metrics';

const TOAST_CLEARANCE = 76;

/** Returns the content style that lets the last row scroll clear of the bars and of a toast. */
export function useListContentStyle() {
  const { bottom } = useSafeAreaInsets();
  const tabBarHeight =
    use(BottomTabBarHeightContext) === undefined ? 0 : TAB_BAR_HEIGHT;
  return {
    paddingBottom: getBottomMargin(bottom) + tabBarHeight + TOAST_CLEARANCE,
  };
}
