import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, TRANSITION_MS } from '../../theme/metrics';
import { useStyles } from './OverlayFrame.styles';
import { useDismissHandler } from './OverlayHost';

interface OverlayFrameProps {
  placement: 'bottom' | 'center';
  onDismiss: () => void;
  children: ReactNode;
}

/** Dims the screen, and places its content below the status bar and above the keyboard. */
export function OverlayFrame({
  placement,
  onDismiss,
  children,
}: OverlayFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useDismissHandler(onDismiss);
  return (
    <>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        style={styles.backdrop}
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
