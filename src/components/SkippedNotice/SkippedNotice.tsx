import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { formatCount } from '../../format/formatCount';
import { useAppSelector } from '../../hooks/useAppSelector';
import { useAvailableQuota } from '../../hooks/useAvailableQuota';
import { useProcessAssets } from '../../hooks/useProcessAssets';
import { useRunThunk } from '../../hooks/useRunThunk';
import { ignoreAssets } from '../../store/sync/ignoreAssets';
import { selectSkippedAssets } from '../../store/sync/syncSelectors';
import { Notice } from '../Notice/Notice';

/** Offers the screenshots that auto-sync skipped for lack of quota. */
export function SkippedNotice() {
  const runThunk = useRunThunk();
  const processAssets = useProcessAssets();
  const skippedAssets = useAppSelector(selectSkippedAssets);
  const { availableQuota, quotaText } = useAvailableQuota();
  const canProcess = availableQuota >= skippedAssets.length;
  if (skippedAssets.length === 0) return null;

  return (
    <Notice
      title={`Auto-sync skipped ${formatCount(skippedAssets.length, 'screenshot')}`}
      message={
        canProcess
          ? 'You had no extractions left then. You do now.'
          : `You have ${quotaText}.`
      }
      icon={RefreshCw}
      tone={canProcess ? 'positive' : 'warning'}
      actions={[
        {
          label: 'Ignore',
          onPress: () => runThunk(ignoreAssets(skippedAssets)),
        },
        {
          label: canProcess ? `Process ${skippedAssets.length}` : 'Upgrade',
          variant: 'primary',
          onPress: () => processAssets(skippedAssets),
        },
      ]}
    />
  );
}
