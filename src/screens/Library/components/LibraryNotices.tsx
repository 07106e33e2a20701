import { Notice } from '../../../components/Notice/Notice';
import { PhotoAccessNotice } from '../../../components/PhotoAccessNotice/PhotoAccessNotice';
import { PlanErrorNotice } from '../../../components/PlanErrorNotice/PlanErrorNotice';
import { SkippedNotice } from '../../../components/SkippedNotice/SkippedNotice';
import { formatCount } from '../../../format/formatCount';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useRunThunk } from '../../../hooks/useRunThunk';
import { selectPermissions } from '../../../store/device/deviceSlice';
import {
  selectUnreadableCount,
  unreadableDataAcknowledged,
} from '../../../store/library/librarySlice';

/** The conditions that need the user's attention before Snapsprig can work as usual. */
export function LibraryNotices() {
  const runThunk = useRunThunk();
  const isPhotoAccessDenied =
    useAppSelector(selectPermissions).photos === 'denied';
  const unreadableCount = useAppSelector(selectUnreadableCount);
  return (
    <>
      {isPhotoAccessDenied && <PhotoAccessNotice />}
      <PlanErrorNotice />
      {unreadableCount > 0 && (
        <Notice
          title={`Couldn't open ${formatCount(unreadableCount, 'saved item')}`}
          message="Nothing was erased, and the rest of your library is fine. If a screenshot is missing, add it again."
          actions={[
            {
              label: 'OK',
              onPress: () =>
                runThunk(dispatch => dispatch(unreadableDataAcknowledged())),
            },
          ]}
        />
      )}
      <SkippedNotice />
    </>
  );
}
