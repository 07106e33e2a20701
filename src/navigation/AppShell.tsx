import { StatusBar } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OverlayHost } from '../components/Overlay/OverlayHost';
import { ToastHost } from '../components/Toast/ToastHost';
import { useCleanup } from '../hooks/useCleanup';
import { useClockTick } from '../hooks/useClockTick';
import { useNoticeToasts } from '../hooks/useNoticeToasts';
import { GAP, getBottomMargin, TAB_BAR_HEIGHT } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { RootNavigator } from './RootNavigator';

/** A component of its own, so that these hooks never re-render the navigator. */
function ForegroundWork() {
  useCleanup();
  useClockTick();
  useNoticeToasts();
  return null;
}

/** The screens, and the layers above them. */
export function AppShell() {
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RootNavigator />
      <ToastHost
        position="bottom"
        bottomOffset={getBottomMargin(insets.bottom) + TAB_BAR_HEIGHT + GAP}
      />
      <OverlayHost />
      <ForegroundWork />
    </>
  );
}
