import { askConfirmation } from '../components/ConfirmDialog/ConfirmDialog';
import { showToast } from '../components/Toast/showToast';
import type { Screenshot } from '../domain/screenshot';
import { formatCount } from '../format/formatCount';
import { verifyOriginals } from '../store/cleanup/verifyOriginals';
import { deleteScreenshots } from '../store/library/deleteScreenshots';
import type { AppAsyncThunk } from '../store/types';

const describeOriginals =
  (screenshots: readonly Screenshot[]): AppAsyncThunk<string> =>
  async dispatch => {
    const statuses = await dispatch(verifyOriginals(screenshots));
    const subject = statuses.length === 1 ? 'The original' : 'An original';
    if (statuses.includes('removed'))
      return `${subject} is no longer in Photos, so this is the last copy.`;
    if (statuses.includes('hidden'))
      return `${subject} is not visible to Snapsprig. If you deleted it from Photos, this is the last copy.`;
    return 'Nothing is deleted from Photos.';
  };

/** Deletes records once the user has been told whether that destroys the last copy of an image. */
export const confirmDeletion =
  (screenshots: readonly Screenshot[]): AppAsyncThunk<boolean> =>
  async dispatch => {
    const ids = screenshots.map(({ id }) => id);
    const description = await dispatch(describeOriginals(screenshots));
    const isConfirmed = await askConfirmation({
      title:
        ids.length === 1
          ? 'Delete this record?'
          : `Delete ${ids.length} records?`,
      message: `${description} Events and reminders that you added stay in place. This cannot be undone.`,
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return false;
    // Cleanup can remove an original while the dialog is open.
    if ((await dispatch(describeOriginals(screenshots))) !== description)
      return dispatch(confirmDeletion(screenshots));

    await dispatch(deleteScreenshots(ids));
    showToast({ message: `Deleted ${formatCount(ids.length, 'record')}` });
    return true;
  };
