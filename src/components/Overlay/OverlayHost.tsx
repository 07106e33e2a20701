import { useState, useSyncExternalStore } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP } from '../../theme/metrics';
import { ToastHost } from '../Toast/ToastHost';
import { type OverlayHandle, OverlayLayer } from './OverlayLayer';
import { getOverlays, subscribeToOverlays } from './overlayStack';

/** Renders the overlays in one `Modal`, since iOS cannot present sibling modals. */
export function OverlayHost() {
  const overlays = useSyncExternalStore(subscribeToOverlays, getOverlays);
  const [topHandle, setTopHandle] = useState<OverlayHandle | null>(null);
  const insets = useSafeAreaInsets();
  if (overlays.length === 0) return null;

  const topOverlay = overlays.findLast(({ isOpen }) => isOpen);
  return (
    <Modal
      aria-label={topHandle?.title}
      aria-hidden={!topOverlay}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => topHandle?.onDismiss()}
    >
      <GestureHandlerRootView>
        {overlays.map((overlay, index) => (
          <OverlayLayer
            key={overlay.id}
            overlay={overlay}
            isNested={index > 0}
            handleRef={overlay === topOverlay ? setTopHandle : null}
          />
        ))}
        {topOverlay && (
          <ToastHost position="top" topOffset={insets.top + GAP} />
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}
