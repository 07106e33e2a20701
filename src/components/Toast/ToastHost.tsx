import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastProps,
} from 'react-native-toast-message';
import { Icon } from '../Icon/Icon';
import { Row } from '../Layout/Layout';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { hideToast, type ToastContent } from './showToast';
import { useStyles } from './ToastHost.styles';

const ICONS = { success: CircleCheck, info: Info, error: CircleAlert };

function ToastView({ kind = 'success', message, action }: ToastContent) {
  const styles = useStyles();
  return (
    <Row
      role={kind === 'error' ? 'alert' : 'status'}
      wrap
      gap={0}
      style={styles.toast}
    >
      <Row fill basis={160} gap={10} style={styles.message}>
        <Icon
          glyph={ICONS[kind]}
          color={kind === 'error' ? 'inverseError' : 'inverseAccent'}
        />
        <Text
          color="onInverse"
          numberOfLines={kind === 'success' ? 2 : undefined}
        >
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" color="inverseAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // A hidden toast is unmounted, so that its action cannot take the focus.
  app: ({ isVisible, props }: ToastConfigParams<ToastContent>) =>
    isVisible && <ToastView {...props} />,
};

/** Displays toasts. The host that was mounted last receives them. */
export function ToastHost(
  props: Pick<ToastProps, 'position' | 'topOffset' | 'bottomOffset'>,
) {
  return <Toast config={TOAST_CONFIG} {...props} />;
}
