import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import ImageOff from 'lucide-react-native/icons/image-off';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { Screenshot } from '../../domain/screenshot';
import { Chip, type ChipProps } from '../Chip/Chip';

const STATUS_CHIPS: Record<Screenshot['status'], ChipProps | null> = {
  queued: { label: 'Queued', icon: Clock },
  processing: { label: 'Reading', icon: ScanText, tone: 'positive' },
  failed: { label: 'Failed', icon: CircleAlert, tone: 'error' },
  removed: { label: 'Original removed', icon: ImageOff },
  done: null,
};

export function StatusChip({ status }: Pick<Screenshot, 'status'>) {
  const chip = STATUS_CHIPS[status];
  return chip && <Chip {...chip} />;
}
