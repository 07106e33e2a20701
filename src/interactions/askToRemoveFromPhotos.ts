import { askConfirmation } from '../components/ConfirmDialog/ConfirmDialog';
import { formatCount } from '../format/formatCount';

export function askToRemoveFromPhotos(
  screenshotCount: number,
): Promise<boolean> {
  return askConfirmation({
    title: `Delete ${formatCount(screenshotCount, 'screenshot')} from Photos?`,
    message:
      'Snapsprig keeps a full-size copy, which will be the only one. It is not backed up, and is lost if you delete the app.',
    confirmLabel: 'Delete from Photos',
    cancelLabel: 'Keep in Photos',
  });
}
