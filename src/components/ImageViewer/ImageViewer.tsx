import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import type { Screenshot } from '../../domain/screenshot';
import { useServices } from '../../hooks/useServices';
import { EmptyState } from '../EmptyState/EmptyState';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { useOverlay } from '../Overlay/OverlayLayer';
import { showOverlay } from '../Overlay/overlayStack';
import { Text } from '../Text/Text';
import { TOOLBAR_HEIGHT, useStyles } from './ImageViewer.styles';

const ZOOM_STEP = 2;
/** The largest zoom, as a multiple of the window width. */
const MAX_ZOOM = 4;
/** Android cannot draw a bitmap over 100 MB. */
const MAX_UNSCALED_PIXEL_COUNT = 24e6;

function ImageViewer({
  screenshot,
  onClose,
}: {
  screenshot: Screenshot;
  onClose: () => void;
}) {
  const styles = useStyles();
  const { imageStore, photoLibrary } = useServices();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [failureCount, setFailureCount] = useState(0);
  const visibility = useOverlay({
    title: screenshot.title,
    onDismiss: onClose,
  });

  const { archivedImage, assetId, removedFromPhotos, thumbnail } = screenshot;
  const urisByQuality = [
    archivedImage && imageStore.resolveUri(archivedImage),
    !removedFromPhotos && photoLibrary.resolveUri(assetId),
    thumbnail && imageStore.resolveUri(thumbnail),
  ].filter(candidate => typeof candidate === 'string');
  const uri = urisByQuality[failureCount];
  const size = fitContainer(screenshot.width / screenshot.height || 1, {
    width: window.width,
    height: window.height - insets.top - insets.bottom - TOOLBAR_HEIGHT,
  });
  const zoomBy = (factor: number) =>
    zoomRef.current?.zoom(zoomRef.current.getState().scale * factor);

  return (
    <Animated.View
      style={[
        styles.viewer,
        {
          opacity: visibility,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Row gutters gap={8} style={styles.toolbar}>
        <IconButton icon={X} label="Close" onPress={onClose} />
        <Column fill>
          <Text role="heading" variant="cardTitle" numberOfLines={1}>
            {screenshot.title}
          </Text>
        </Column>
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => zoomBy(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </Row>
      <View style={styles.canvas}>
        {uri === undefined ? (
          <EmptyState
            icon={ImageOff}
            tone="plain"
            title="This image can't be shown"
            message="It is damaged, or no longer in Photos."
          />
        ) : (
          <ResumableZoom
            ref={zoomRef}
            extendGestures
            maxScale={(MAX_ZOOM * window.width) / size.width}
          >
            <Image
              source={{ uri }}
              accessibilityLabel="Full screenshot"
              cachePolicy="memory"
              contentFit="fill"
              allowDownscaling={
                screenshot.width * screenshot.height > MAX_UNSCALED_PIXEL_COUNT
              }
              onError={() => setFailureCount(failureCount + 1)}
              draggable={false}
              style={size}
            />
          </ResumableZoom>
        )}
      </View>
    </Animated.View>
  );
}

export function showImage(screenshot: Screenshot): void {
  void showOverlay(close => (
    <ImageViewer screenshot={screenshot} onClose={() => close()} />
  ));
}
