import ImageMinus from 'lucide-react-native/icons/image-minus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { Card } from '../../../components/Card/Card';
import { askConfirmation } from '../../../components/ConfirmDialog/ConfirmDialog';
import { SwitchRow } from '../../../components/SwitchRow/SwitchRow';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useRunThunk } from '../../../hooks/useRunThunk';
import { setCleanupEnabled } from '../../../store/cleanup/cleanupThunks';
import { selectPermissions } from '../../../store/device/deviceSlice';
import { selectSettings } from '../../../store/settings/settingsSlice';
import { setAutoSync } from '../../../store/sync/autoSync';

const CLEANUP_QUESTION = {
  title: 'Delete from Photos after processing?',
  message:
    'Screenshots that you process from now on are deleted from Photos once you confirm each batch. Snapsprig keeps the only copy, at full size. It is not backed up, and is lost if you delete the app.',
  confirmLabel: 'Turn on',
};

export function AutomationCard() {
  const runThunk = useRunThunk();
  const { autoSync, cleanupAfterProcess } = useAppSelector(selectSettings);
  const hasFullAccess = useAppSelector(selectPermissions).photos === 'granted';

  const setCleanup = async (isOn: boolean) => {
    if (!isOn || (await askConfirmation(CLEANUP_QUESTION)))
      await runThunk(setCleanupEnabled(isOn));
  };

  return (
    <Card title="Screenshots">
      <SwitchRow
        label="Auto-sync"
        description={`Sends every new screenshot to be read, private ones too.${hasFullAccess ? '' : ' Needs full access to Photos.'}`}
        icon={RefreshCw}
        tone="teal"
        isOn={autoSync}
        onChange={isOn => runThunk(setAutoSync(isOn))}
      />
      <SwitchRow
        label="Delete from Photos after processing"
        icon={ImageMinus}
        tone="orange"
        isOn={cleanupAfterProcess}
        onChange={setCleanup}
      />
    </Card>
  );
}
