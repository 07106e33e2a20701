import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useDeferredValue, useState } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import type { Screenshot } from '../../domain/screenshot';
import { useServices } from '../../hooks/useServices';
import { Icon } from '../Icon/Icon';
import { useStyles } from './Thumbnail.styles';

interface ThumbnailProps {
  /** A record, or an asset that has none. */
  source: Pick<Screenshot, 'assetId'> & Partial<Pick<Screenshot, 'thumbnail'>>;
  width: DimensionValue;
  aspectRatio?: number;
}

export function Thumbnail({
  source: { assetId, thumbnail },
  width,
  aspectRatio = 3 / 4,
}: ThumbnailProps) {
  const styles = useStyles();
  const { imageStore, photoLibrary } = useServices();
  const [failedUri, setFailedUri] = useState<string>();
  const uri = thumbnail
    ? imageStore.resolveUri(thumbnail)
    : photoLibrary.resolveUri(assetId);
  // The text of a list paints first, and its images follow.
  const deferredUri = useDeferredValue<string | null>(uri, null);
  return (
    <View aria-hidden style={[styles.frame, { width, aspectRatio }]}>
      {uri === failedUri ? (
        <Icon glyph={ImageOff} color="secondaryText" />
      ) : (
        deferredUri !== null && (
          <Image
            source={deferredUri === uri ? { uri } : null}
            alt=""
            cachePolicy="memory"
            contentFit="cover"
            contentPosition={{ top: '12%' }}
            recyclingKey={assetId}
            onError={() => setFailedUri(uri)}
            style={StyleSheet.absoluteFill}
          />
        )
      )}
    </View>
  );
}
