import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  type EdgeInsets,
  initialWindowMetrics,
  SafeAreaInsetsContext,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { AppShell } from './navigation/AppShell';
import type { AppStore } from './store/createAppStore';
import { ThemeContext, THEMES } from './theme/useTheme';

interface AppProps {
  store: AppStore;
  /** Replaces the measured insets, for a host that draws its own system bars. */
  safeAreaInsets?: EdgeInsets;
}

export function App({ store, safeAreaInsets }: AppProps) {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  const navigationTheme = {
    ...DefaultTheme,
    dark: theme.scheme === 'dark',
    colors: { ...DefaultTheme.colors, background: theme.colors.background },
  };

  const content = (
    <Provider store={store}>
      <ThemeContext value={theme}>
        <NavigationContainer
          theme={navigationTheme}
          documentTitle={{ enabled: false }}
        >
          <AppShell />
        </NavigationContainer>
      </ThemeContext>
    </Provider>
  );
  return (
    <GestureHandlerRootView>
      {safeAreaInsets ? (
        <SafeAreaInsetsContext value={safeAreaInsets}>
          {content}
        </SafeAreaInsetsContext>
      ) : (
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {content}
        </SafeAreaProvider>
      )}
    </GestureHandlerRootView>
  );
}
