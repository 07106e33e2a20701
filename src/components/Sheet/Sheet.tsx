import X from 'lucide-react-native/icons/x';
import { type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getBottomMargin } from '../../theme/metrics';
import { IconButton } from '../IconButton/IconButton';
import { Row } from '../Layout/Layout';
import { OverlayFrame } from '../Overlay/OverlayFrame';
import { OVERLAY_TIMING, useOverlay } from '../Overlay/OverlayLayer';
import { Text } from '../Text/Text';
import { useStyles } from './Sheet.styles';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetProps {
  title: string;
  onDismiss: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Set when `children` is a virtualized list, which scrolls by itself. */
  hasList?: boolean;
  children: ReactNode;
}

/** A bottom sheet, for use with `showOverlay`. */
export function Sheet({
  title,
  onDismiss,
  footer,
  hasList,
  children,
}: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const visibility = useOverlay({ title, onDismiss });
  const dragOffset = useSharedValue(0);
  const position = useAnimatedStyle(() => ({
    transform: [
      { translateY: (1 - visibility.get()) * height + dragOffset.get() },
    ],
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      dragOffset.set(withTiming(0, OVERLAY_TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) onDismiss();
    });

  return (
    <OverlayFrame
      visibility={visibility}
      placement="bottom"
      onDismiss={onDismiss}
    >
      <Animated.View
        style={[
          styles.sheet,
          { paddingBottom: getBottomMargin(insets.bottom) },
          position,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <Row spread style={styles.header}>
              <Text role="heading" variant="section">
                {title}
              </Text>
              <IconButton
                icon={X}
                label="Close"
                variant="plain"
                onPress={() => onDismiss()}
              />
            </Row>
          </View>
        </GestureDetector>
        {hasList ? (
          children
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </OverlayFrame>
  );
}
