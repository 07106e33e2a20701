import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface ToastContent {
  kind?: 'success' | 'info' | 'error';
  message: string;
  action?: { label: string; onPress: () => void };
}

export function showToast(content: ToastContent): void {
  const needsResponse =
    content.action !== undefined || content.kind === 'error';
  Toast.show({
    type: 'app',
    props: content,
    visibilityTime: needsResponse ? 7000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
