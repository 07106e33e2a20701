import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, getBottomMargin, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { ToastHost } from './ToastHost';

const ROUTES_WITHOUT_BOTTOM_BAR = ['Detail', 'Search', 'Privacy'];

/** Shows toasts at the bottom of the screen, above its tab bar or main button. */
export function ScreenToastHost() {
  const insets = useSafeAreaInsets();
  const container = use(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState('');
  useEffect(
    () =>
      container?.addListener('state', () =>
        setRouteName(container.getCurrentRoute()?.name ?? ''),
      ),
    [container],
  );

  const barHeight = ROUTES_WITHOUT_BOTTOM_BAR.includes(routeName)
    ? 0
    : TAB_BAR_HEIGHT + GAP;
  return (
    <ToastHost
      position="bottom"
      bottomOffset={getBottomMargin(insets.bottom) + barHeight}
    />
  );
}
