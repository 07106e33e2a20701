import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Notice } from '../../../components/Notice/Notice';
import { PlanErrorNotice } from '../../../components/PlanErrorNotice/PlanErrorNotice';
import { QueueBanner } from '../../../components/QueueBanner/QueueBanner';
import {
  hasResult,
  isInQueue,
  type Screenshot,
} from '../../../domain/screenshot';
import { useProcessAssets } from '../../../hooks/useProcessAssets';

/** Shows the state of the record's job while it is queued, and its error after a failure. */
export function JobNotice({ screenshot }: { screenshot: Screenshot }) {
  const processAssets = useProcessAssets();
  if (isInQueue(screenshot))
    return (
      <>
        <PlanErrorNotice />
        <QueueBanner isOnRecord />
      </>
    );
  if (screenshot.error === null) return null;
  return (
    <Notice
      title={screenshot.error}
      message={`No extraction was used.${hasResult(screenshot) ? ' The earlier result is kept.' : ''}`}
      tone="error"
      icon={CircleAlert}
      actions={[
        {
          label: 'Retry',
          variant: 'primary',
          onPress: () => processAssets([screenshot]),
        },
      ]}
    />
  );
}
