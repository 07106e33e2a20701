import { isInQueue } from '../../domain/screenshot';
import { grantsAccess } from '../../services/Permissions';
import { createAppSelector } from '../createAppSelector';
import { createFilterSelector } from '../library/createChunkedSelector';
import { selectHasUntriedJobs } from '../queue/queueSelectors';
import type { RootState } from '../types';

export const selectCleanupPending = createFilterSelector(
  ({ isCleanupPending }) => isCleanupPending,
);

export const selectCleanupBatch = createAppSelector(
  [selectCleanupPending],
  pending => pending.filter(screenshot => !isInQueue(screenshot)),
);

/** Cleanup waits for the queue, so that one prompt covers the whole batch. */
export function selectIsCleanupDue(state: RootState): boolean {
  return (
    state.settings.cleanupAfterProcess &&
    state.device.isForeground &&
    grantsAccess(state.device.permissions.photos) &&
    !selectHasUntriedJobs(state) &&
    selectCleanupBatch(state).length > 0
  );
}
