import type { View } from 'react-native';

interface KeyEvent {
  key: string;
  target: View;
  preventDefault(): void;
}

/** The props of react-native-web that make the app work with a hardware keyboard. */
declare module 'react-native' {
  interface ViewProps {
    inert?: boolean;
    onKeyDown?: (event: KeyEvent) => void;
    onKeyDownCapture?: (event: KeyEvent) => void;
  }
}
