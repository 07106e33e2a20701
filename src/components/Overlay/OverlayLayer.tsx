import {
  createContext,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
} from 'react';
import { Keyboard, View } from 'react-native';
import {
  Easing,
  type SharedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { TRANSITION_MS } from '../../theme/metrics';
import { styles } from './OverlayLayer.styles';
import type { Overlay } from './overlayStack';

export const OVERLAY_TIMING = {
  duration: TRANSITION_MS,
  easing: Easing.out(Easing.cubic),
};

export interface OverlayHandle {
  title: string;
  onDismiss: () => void;
}

const LayerContext = createContext<{
  handleRef: Ref<OverlayHandle>;
  visibility: SharedValue<number>;
} | null>(null);

/**
 * Registers the content of an overlay. While it is the top one, `handle` names the modal and
 * receives Android's Back and Escape. Returns its visibility, which animates between 0 and 1.
 */
export function useOverlay(handle: OverlayHandle): SharedValue<number> {
  const layer = use(LayerContext);
  if (!layer) throw new Error('useOverlay was called outside showOverlay');
  useImperativeHandle(layer.handleRef, () => handle);
  return layer.visibility;
}

interface OverlayLayerProps {
  overlay: Overlay;
  /** False for the first overlay, which the modal itself focuses. */
  isNested: boolean;
  /** Null unless this is the top open overlay. */
  handleRef: Ref<OverlayHandle>;
}

export function OverlayLayer({
  overlay: { content, isOpen, onClosed },
  isNested,
  handleRef,
}: OverlayLayerProps) {
  const isTop = handleRef !== null;
  const layerRef = useRef<View>(null);
  const lastKeyTargetRef = useRef<View>(null);
  const visibility = useSharedValue(0);
  const layer = useMemo(
    () => ({ handleRef, visibility }),
    [handleRef, visibility],
  );

  useEffect(() => {
    visibility.set(withTiming(isOpen ? 1 : 0, OVERLAY_TIMING));
    // By now the modal's toast host has unmounted, so the caller's toast outlasts the modal.
    if (!isOpen) onClosed();
  }, [isOpen, onClosed, visibility]);

  useEffect(() => {
    if (!isTop) Keyboard.dismiss();
    else if (lastKeyTargetRef.current) lastKeyTargetRef.current.focus();
    else if (isNested) layerRef.current?.focus();
  }, [isNested, isTop]);

  return (
    <View
      ref={layerRef}
      tabIndex={-1}
      aria-hidden={!isTop}
      inert={!isTop}
      onKeyDownCapture={({ target }) => (lastKeyTargetRef.current = target)}
      style={[styles.layer, !isTop && styles.inactive]}
    >
      <LayerContext value={layer}>{content}</LayerContext>
    </View>
  );
}
