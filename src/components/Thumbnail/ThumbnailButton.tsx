import type { ReactNode } from 'react';
import type { Screenshot } from '../../domain/screenshot';
import { showImage } from '../ImageViewer/ImageViewer';
import { Touchable } from '../Touchable/Touchable';
import { Thumbnail } from './Thumbnail';

interface ThumbnailButtonProps {
  screenshot: Screenshot;
  width: number;
  aspectRatio?: number;
  children?: ReactNode;
}

/** A thumbnail that opens the full image. */
export function ThumbnailButton({
  screenshot,
  children,
  ...size
}: ThumbnailButtonProps) {
  return (
    <Touchable
      aria-label="View screenshot"
      onPress={() => showImage(screenshot)}
    >
      <Thumbnail source={screenshot} {...size} />
      {children}
    </Touchable>
  );
}
