import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_MS } from '../../theme/metrics';
import { styles } from './Collapse.styles';

/** Leaves the decided state visible for a moment before the content shrinks. */
const COLLAPSE_DELAY_MS = 160;
export const COLLAPSE_DURATION_MS = COLLAPSE_DELAY_MS + TRANSITION_MS;

interface CollapseProps {
  isCollapsed?: boolean;
  children: ReactNode;
}

/** Fades a list row, and slides it up until it takes no height. */
export function Collapse({ isCollapsed = false, children }: CollapseProps) {
  const contentHeight = useSharedValue(0);
  const visibility = useSharedValue(1);

  useLayoutEffect(() => {
    visibility.set(
      isCollapsed
        ? withDelay(
            COLLAPSE_DELAY_MS,
            withTiming(0, { duration: TRANSITION_MS }),
          )
        : 1,
    );
  }, [isCollapsed, visibility]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: visibility.get(),
    marginTop: contentHeight.get() * (visibility.get() - 1),
  }));

  return (
    <View aria-hidden={isCollapsed} style={isCollapsed && styles.collapsing}>
      <Animated.View
        style={animatedStyle}
        onLayout={({ nativeEvent }) =>
          contentHeight.set(nativeEvent.layout.height)
        }
      >
        {children}
      </Animated.View>
    </View>
  );
}
