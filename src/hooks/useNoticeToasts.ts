import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showToast } from '../components/Toast/showToast';
import { showFailure } from '../interactions/showFailure';
import {
  noticeShown,
  selectPendingNotice,
} from '../store/notices/noticesSlice';
import { QUOTA_NOTICE } from '../store/sync/autoSync';
import { useAppSelector } from './useAppSelector';
import { useRunThunk } from './useRunThunk';

/** Shows the notices of background work. */
export function useNoticeToasts(): void {
  const notice = useAppSelector(selectPendingNotice);
  const navigation = useNavigation();
  const runThunk = useRunThunk();

  useEffect(() => {
    if (notice === null) return;
    void runThunk(dispatch => {
      dispatch(noticeShown());
      if (notice !== 'quota-exhausted') return dispatch(showFailure(notice));
      showToast({
        kind: 'info',
        message: `${QUOTA_NOTICE.title}. ${QUOTA_NOTICE.body}`,
        action: {
          label: 'Upgrade',
          onPress: () => navigation.navigate('Paywall'),
        },
      });
    });
  }, [navigation, notice, runThunk]);
}
