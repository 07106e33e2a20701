import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Image from 'lucide-react-native/icons/image';
import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import { Card } from '../../../components/Card/Card';
import { Chip, type ChipProps } from '../../../components/Chip/Chip';
import {
  ListRow,
  type ListRowProps,
} from '../../../components/ListRow/ListRow';
import { useAppSelector } from '../../../hooks/useAppSelector';
import { useRunThunk } from '../../../hooks/useRunThunk';
import {
  PERMISSION_NAMES,
  type PermissionName,
  type PermissionStatus,
} from '../../../services/Permissions';
import { selectPermissions } from '../../../store/device/deviceSlice';
import {
  openSystemSettings,
  requestPermission,
} from '../../../store/device/deviceThunks';

const PERMISSION_ROWS: Record<PermissionName, ListRowProps> = {
  photos: { label: 'Photos', icon: Image, tone: 'sky' },
  calendar: { label: 'Calendar', icon: Calendar, tone: 'violet' },
  reminders: { label: 'Reminders', icon: Bell, tone: 'amber' },
  notifications: {
    label: 'Notifications',
    icon: MessageSquareDot,
    tone: 'teal',
  },
};

const OPEN_SETTINGS_CHIP: ChipProps = {
  label: 'Open Settings',
  tone: 'warning',
};

const STATUS_APPEARANCE: Record<
  PermissionStatus,
  { chip: ChipProps; description?: string }
> = {
  granted: { chip: { label: 'Allowed', tone: 'positive' } },
  limited: { chip: OPEN_SETTINGS_CHIP, description: 'Limited' },
  denied: { chip: OPEN_SETTINGS_CHIP, description: 'Not allowed' },
  undetermined: { chip: { label: 'Not asked yet' } },
};

export function PermissionsCard() {
  const runThunk = useRunThunk();
  const permissions = useAppSelector(selectPermissions);
  return (
    <Card title="Permissions">
      {PERMISSION_NAMES.map(name => {
        const status = permissions[name] ?? 'undetermined';
        const { chip, description } = STATUS_APPEARANCE[status];
        return (
          <ListRow
            key={name}
            {...PERMISSION_ROWS[name]}
            description={description}
            value={<Chip {...chip} />}
            onPress={() =>
              status === 'undetermined'
                ? runThunk(requestPermission(name))
                : runThunk(openSystemSettings())
            }
          />
        );
      })}
    </Card>
  );
}
