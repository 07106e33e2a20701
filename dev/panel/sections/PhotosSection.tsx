import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Upload from 'lucide-react-native/icons/upload';
import type { ChangeEvent } from 'react';
import { PhotoGrid } from '../../components/PhotoGrid';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import { DeleteButton } from '../controls/DeleteButton';
import { Section } from '../controls/Section';

export function PhotosSection() {
  const { importPhoto, deletePhoto, takeScreenshot } = useDevice();
  const photos = usePhoneField('photos');

  function importChosenFiles({ target }: ChangeEvent<HTMLInputElement>) {
    for (const file of Array.from(target.files ?? [])) void importPhoto(file);
    // Otherwise, choosing the same file again fires no change event.
    target.value = '';
  }

  return (
    <Section title="Photos" icon={Images} count={photos.length}>
      <p className="hint">
        Drop or paste your own screenshots anywhere on this page, then add them
        in the app.
      </p>
      <div className="button-row">
        <label className="file-button">
          <Upload size={16} aria-hidden />
          Choose files
          <input
            type="file"
            accept="image/png,image/jpeg,image/webp"
            multiple
            onChange={importChosenFiles}
          />
        </label>
        <button onClick={takeScreenshot}>
          <Camera size={16} aria-hidden />
          Take screenshot
        </button>
      </div>
      <PhotoGrid
        renderControl={({ assetId }, photoName) => (
          <DeleteButton
            itemName={photoName}
            onClick={() => deletePhoto(assetId)}
          />
        )}
      />
    </Section>
  );
}
