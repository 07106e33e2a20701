import {
  createContext,
  type Ref,
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useSyncExternalStore,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../theme/metrics';
import { ToastHost } from '../Toast/ToastHost';
import { getOverlays, type Overlay, subscribeToOverlays } from './overlayStack';

type DismissHandlerRef = Ref<() => void>;

/** Null inside every overlay but the top one. */
const DismissHandlerContext = createContext<DismissHandlerRef>(null);

/** Calls `onDismiss` on Android's Back and on Escape, while this overlay is the top one. */
export function useDismissHandler(onDismiss: () => void): void {
  useImperativeHandle(use(DismissHandlerContext), () => onDismiss);
}

function OverlayLayer({
  overlay,
  isCovered,
}: {
  overlay: Overlay;
  isCovered: boolean;
}) {
  useEffect(() => overlay.onUnmount, [overlay]);
  useEffect(() => {
    if (isCovered) Keyboard.dismiss();
  }, [isCovered]);

  // `inert` keeps a browser's keyboard focus out of a covered layer. Phones ignore it.
  const focusProps = { inert: isCovered };
  return (
    <View
      aria-hidden={isCovered}
      style={StyleSheet.absoluteFill}
      {...focusProps}
    >
      {overlay.content}
    </View>
  );
}

/** Renders the overlays in one `Modal`, since iOS cannot present sibling modals. */
export function OverlayHost() {
  const overlays = useSyncExternalStore(subscribeToOverlays, getOverlays);
  const dismissHandlerRef = useRef<() => void>(null);
  const insets = useSafeAreaInsets();
  if (overlays.length === 0) return null;

  return (
    <Modal
      aria-label="Snapsprig"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => dismissHandlerRef.current?.()}
    >
      <GestureHandlerRootView>
        {overlays.map(overlay => {
          const isCovered = overlay !== overlays.at(-1);
          return (
            <DismissHandlerContext
              key={overlay.id}
              value={isCovered ? null : dismissHandlerRef}
            >
              <OverlayLayer overlay={overlay} isCovered={isCovered} />
            </DismissHandlerContext>
          );
        })}
        <ToastHost position="top" topOffset={insets.top + GAP} />
      </GestureHandlerRootView>
    </Modal>
  );
}
