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
import { ThemeProvider } from './theme/ThemeProvider';

interface AppProps {
  store: AppStore;
  /** Replaces the measured insets, for a host that draws its own system bars. */
  safeAreaInsets?: EdgeInsets;
  /** Replaces the system's value, for a host that scales text itself. */
  fontScale?: number;
}

export function App({ store, safeAreaInsets, fontScale }: AppProps) {
  const content = (
    <Provider store={store}>
      <ThemeProvider fontScale={fontScale}>
        <AppShell />
      </ThemeProvider>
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
