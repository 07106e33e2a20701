import { formatCount, joinParts } from '../format/formatCount';
import {
  selectAvailableQuota,
  selectQueuedCount,
} from '../store/queue/queueSelectors';
import { useAppSelector } from './useAppSelector';

/** Returns the quota that no queued job has reserved, and its wording after "You have". */
export function useAvailableQuota() {
  const availableQuota = useAppSelector(selectAvailableQuota);
  const queuedCount = useAppSelector(selectQueuedCount);
  const quotaText = joinParts(
    [
      availableQuota === 0
        ? 'no free extractions'
        : formatCount(availableQuota, 'free extraction'),
      'left',
      queuedCount > 0 && `after the ${queuedCount} in the queue`,
    ],
    ' ',
  );
  return { availableQuota, quotaText };
}
