import Images from 'lucide-react-native/icons/images';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useRunThunk } from '../../hooks/useRunThunk';
import { selectPermissions } from '../../store/device/deviceSlice';
import {
  extendPhotoSelection,
  openSystemSettings,
} from '../../store/device/deviceThunks';
import { Notice } from '../Notice/Notice';

export const PHOTO_ACCESS_DENIED_TEXT = {
  title: 'Photos access is off',
  message:
    'Snapsprig can only read screenshots that it can see. Allow access to your photos to pick some.',
};

/** Explains denied or limited access to Photos. Renders nothing otherwise. */
export function PhotoAccessNotice() {
  const runThunk = useRunThunk();
  const status = useAppSelector(selectPermissions).photos;
  const settingsAction = {
    label: 'Open Settings',
    onPress: () => runThunk(openSystemSettings()),
  };

  if (status === 'denied')
    return (
      <Notice
        {...PHOTO_ACCESS_DENIED_TEXT}
        icon={Images}
        actions={[settingsAction]}
      />
    );
  if (status !== 'limited') return null;
  return (
    <Notice
      title="Photos access is limited"
      message="Snapsprig sees only the photos that you selected, so auto-sync cannot find new screenshots."
      icon={Images}
      actions={[
        {
          label: 'Select more',
          onPress: () => runThunk(extendPhotoSelection()),
        },
        settingsAction,
      ]}
    />
  );
}
