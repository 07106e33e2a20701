import { useState } from 'react';
import { ConfirmDialog } from '../../../components/ConfirmDialog/ConfirmDialog';
import { TextField } from '../../../components/Field/Field';
import { Notice } from '../../../components/Notice/Notice';
import {
  type CloseOverlay,
  showOverlay,
} from '../../../components/Overlay/overlayStack';
import { showToast } from '../../../components/Toast/showToast';
import { formatCount } from '../../../format/formatCount';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { verifyLibrary } from '../../../store/cleanup/verifyOriginals';
import { deleteAllData } from '../../../store/library/deleteScreenshots';
import { selectLastCopyCount } from '../../../store/library/librarySelectors';
import { runUnattended } from '../../../store/notices/runUnattended';
import type { AppAsyncThunk } from '../../../store/types';

const CONFIRMATION_WORD = 'DELETE';

function DeleteAllDialog({ close }: { close: CloseOverlay<true> }) {
  const [typedText, setTypedText] = useState('');
  const lastCopyCount = useAppSelector(selectLastCopyCount);
  return (
    <ConfirmDialog
      title="Delete all data?"
      message="This erases every record, image and setting in Snapsprig, including its copy of any screenshot that is no longer in Photos. Your photos, calendar, reminders and plan are not changed."
      actions={[
        {
          label: 'Delete everything',
          variant: 'destructive',
          disabled: typedText.trim().toUpperCase() !== CONFIRMATION_WORD,
          onPress: () => close(true),
        },
      ]}
      onCancel={() => close()}
    >
      {lastCopyCount > 0 && (
        <Notice
          tone="error"
          title={`Snapsprig holds the last copy of ${formatCount(lastCopyCount, 'screenshot')}.`}
        />
      )}
      <TextField
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        value={typedText}
        onChangeText={setTypedText}
      />
    </ConfirmDialog>
  );
}

/** Deletes all data after a typed confirmation. Resolves with whether it did. */
export const confirmDeleteAll =
  (): AppAsyncThunk<boolean> => async dispatch => {
    // The dialog's count of last copies updates when this finishes.
    void dispatch(runUnattended(verifyLibrary()));
    if (!(await showOverlay<true>(close => <DeleteAllDialog close={close} />)))
      return false;
    await dispatch(deleteAllData());
    showToast({ message: 'All data deleted' });
    return true;
  };
