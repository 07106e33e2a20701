import './PhotoGrid.css';
import { type ReactNode, useMemo } from 'react';
import { compareNewestFirst } from '../../src/domain/screenshot';
import type { Photo } from '../fakes/phoneState';
import { useDevice, usePhoneField } from '../hooks/useDevice';

const MAX_PHOTO_COUNT = 36;

interface PhotoGridProps {
  /** Renders the control that lies over a photo. */
  renderControl: (photo: Photo, photoName: string) => ReactNode;
}

/** The newest photos on the phone. */
export function PhotoGrid({ renderControl }: PhotoGridProps) {
  const { resolvePhotoUri } = useDevice();
  const photos = usePhoneField('photos');
  const newestPhotos = useMemo(
    () => [...photos].sort(compareNewestFirst).slice(0, MAX_PHOTO_COUNT),
    [photos],
  );
  const hiddenCount = photos.length - newestPhotos.length;

  return (
    <ul className="photo-grid">
      {newestPhotos.map(photo => {
        const photoName = photo.fileName.replace(/.*\//, '');
        return (
          <li key={photo.assetId} title={photoName}>
            {photo.width === 0 ? (
              'Not an image'
            ) : (
              <img
                src={resolvePhotoUri(photo)}
                alt={photoName}
                loading="lazy"
                decoding="async"
                draggable={false}
              />
            )}
            {renderControl(photo, photoName)}
          </li>
        );
      })}
      {hiddenCount > 0 && <li>{hiddenCount.toLocaleString()} more</li>}
    </ul>
  );
}
