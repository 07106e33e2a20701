import { useNavigation } from '@react-navigation/native';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import Inbox from 'lucide-react-native/icons/inbox';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import {
  type Option,
  pickOption,
} from '../../components/OptionSheet/pickOption';
import { showToast } from '../../components/Toast/showToast';
import type { Screenshot } from '../../domain/screenshot';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useProcessAssets } from '../../hooks/useProcessAssets';
import { useRunThunk } from '../../hooks/useRunThunk';
import { askToRemoveFromPhotos } from '../../interactions/askToRemoveFromPhotos';
import { confirmDeletion } from '../../interactions/confirmDeletion';
import { removeFromPhotos } from '../../store/cleanup/removeFromPhotos';
import { selectIsPro } from '../../store/entitlement/entitlementSelectors';
import { reopenReview } from '../../store/review/reviewThunks';
import type { AppThunk, AppAsyncThunk } from '../../store/types';

const removeOriginal =
  (screenshot: Screenshot): AppAsyncThunk =>
  async (dispatch, _getState, { photoLibrary }) => {
    if (!photoLibrary.confirmsDeletion && !(await askToRemoveFromPhotos(1)))
      return;
    const outcome = await dispatch(removeFromPhotos([screenshot]));
    showToast(
      outcome === 'deleted'
        ? { message: 'Removed from Photos' }
        : { kind: 'info', message: 'The original stays in Photos.' },
    );
  };

const moveToReview =
  ({ id }: Screenshot): AppThunk =>
  dispatch => {
    dispatch(reopenReview([id]));
    showToast({ message: 'Moved back to Review' });
  };

function getOptions({ status, reviewedAt }: Screenshot, isPro: boolean) {
  const options: Option<
    'review' | 'reprocess' | 'remove-original' | 'delete'
  >[] = [];
  if (reviewedAt !== null) {
    options.push({
      value: 'review',
      label: 'Move back to Review',
      icon: Inbox,
      tone: 'indigo',
    });
  }
  if (status === 'done' || status === 'removed') {
    options.push({
      value: 'reprocess',
      label: 'Re-process',
      description: `Reads it again and keeps your changes.${isPro ? '' : ' Uses one extraction.'}`,
      icon: RefreshCw,
    });
  }
  if (status === 'done') {
    options.push({
      value: 'remove-original',
      label: 'Remove from Photos',
      description:
        'Snapsprig then holds the only copy, which is not backed up.',
      icon: ImageMinus,
      tone: 'orange',
    });
  }
  options.push({
    value: 'delete',
    label: 'Delete record',
    icon: Trash,
    tone: 'error',
  });
  return options;
}

/** Returns a function that shows the actions for a record and runs the chosen one. */
export function useRecordMenu() {
  const navigation = useNavigation();
  const runThunk = useRunThunk();
  const processAssets = useProcessAssets();
  const isPro = useAppSelector(selectIsPro);

  return async (screenshot: Screenshot) => {
    const action = await pickOption(
      'This screenshot',
      getOptions(screenshot, isPro),
    );
    if (action === 'review') await runThunk(moveToReview(screenshot));
    if (action === 'reprocess') await processAssets([screenshot]);
    if (action === 'remove-original')
      await runThunk(removeOriginal(screenshot));
    if (action === 'delete' && (await runThunk(confirmDeletion([screenshot]))))
      navigation.goBack();
  };
}
