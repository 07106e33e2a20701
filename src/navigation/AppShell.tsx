import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { OverlayHost } from '../components/Overlay/OverlayHost';
import { ScreenToastHost } from '../components/Toast/ScreenToastHost';
import { useCleanup } from '../hooks/useCleanup';
import { useClockTick } from '../hooks/useClockTick';
import { useNoticeToasts } from '../hooks/useNoticeToasts';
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
  const { scheme, colors } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <RootNavigator />
      <ScreenToastHost />
      <OverlayHost />
      <ForegroundWork />
    </NavigationContainer>
  );
}
