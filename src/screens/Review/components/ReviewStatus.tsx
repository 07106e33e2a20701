import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ScanText from 'lucide-react-native/icons/scan-text';
import Sprout from 'lucide-react-native/icons/sprout';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { Column } from '../../../components/Layout/Layout';
import { Notice } from '../../../components/Notice/Notice';
import { PlanErrorNotice } from '../../../components/PlanErrorNotice/PlanErrorNotice';
import { QueueBanner } from '../../../components/QueueBanner/QueueBanner';
import { SkippedNotice } from '../../../components/SkippedNotice/SkippedNotice';
import { formatCount } from '../../../format/formatCount';
import { useAddScreenshotsAction } from '../../../hooks/useAddScreenshotsAction';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useProcessAssets } from '../../../hooks/useProcessAssets';
import { useRunExclusively } from '../../../hooks/useRunExclusively';
import { confirmDeletion } from '../../../interactions/confirmDeletion';
import { selectFailedScreenshots } from '../../../store/library/librarySelectors';
import { selectQueuedCount } from '../../../store/queue/queueSelectors';
import { selectReviewCount } from '../../../store/review/reviewSelectors';
import { selectSkippedAssets } from '../../../store/sync/syncSelectors';
import { GAP } from '../../../theme/metrics';
import { styles } from '../ReviewScreen.styles';

/** Shows what has not reached the feed, with its remedy, or that nothing is left. */
export function ReviewStatus() {
  const runExclusively = useRunExclusively();
  const processAssets = useProcessAssets();
  const addAction = useAddScreenshotsAction();
  const failedScreenshots = useAppSelector(selectFailedScreenshots);
  const isFeedEmpty = useAppSelector(selectReviewCount) === 0;
  const hasQueued = useAppSelector(selectQueuedCount) > 0;
  const hasSkipped = useAppSelector(selectSkippedAssets).length > 0;
  const hasFailed = failedScreenshots.length > 0;

  if (isFeedEmpty && !hasQueued && !hasFailed && !hasSkipped) {
    return (
      <EmptyState
        icon={Sprout}
        title="All caught up"
        message="New screenshots show up here once they have been read."
        action={addAction}
      />
    );
  }
  return (
    <Column gap={GAP} style={styles.block}>
      {hasQueued && <PlanErrorNotice />}
      <QueueBanner />
      {hasFailed && (
        <Notice
          title={`${formatCount(failedScreenshots.length, 'screenshot')} couldn't be read`}
          message="Failed attempts are free. Library shows the reason for each."
          tone="error"
          icon={CircleAlert}
          actions={[
            {
              label: 'Delete',
              onPress: () => runExclusively(confirmDeletion(failedScreenshots)),
            },
            {
              label: 'Retry',
              variant: 'primary',
              onPress: () => processAssets(failedScreenshots),
            },
          ]}
        />
      )}
      <SkippedNotice />
      {isFeedEmpty && hasQueued && (
        <EmptyState
          icon={ScanText}
          title="Nothing to review yet"
          message="Each screenshot appears here as soon as it has been read."
        />
      )}
    </Column>
  );
}
