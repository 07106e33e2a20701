import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../theme/metrics';
import { useStyles } from './OverlayFrame.styles';

interface OverlayFrameProps {
  visibility: SharedValue<number>;
  placement: 'bottom' | 'center';
  onDismiss: () => void;
  children: ReactNode;
}

/** Dims the screen, and places its content below the status bar and above the keyboard. */
export function OverlayFrame({
  visibility,
  placement,
  onDismiss,
  children,
}: OverlayFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <>
      <Animated.View
        style={[styles.backdrop, { opacity: visibility }]}
        onStartShouldSetResponder={() => true}
        onResponderRelease={() => onDismiss()}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <View
          style={[
            styles.container,
            styles[placement],
            { paddingTop: insets.top + GAP },
          ]}
          onAccessibilityEscape={onDismiss}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}
