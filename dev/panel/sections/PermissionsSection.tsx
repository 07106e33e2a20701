import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/services/Permissions';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import type { Options } from '../controls/ChoiceProps';
import { Section } from '../controls/Section';
import { Select } from '../controls/Select';

const PERMISSIONS: Options<PermissionName> = [
  ['photos', 'Photos access'],
  ['calendar', 'Calendar access'],
  ['reminders', 'Reminders access'],
  ['notifications', 'Notifications access'],
];

const STATUSES: Options<PermissionStatus> = [
  ['undetermined', 'Not asked yet'],
  ['granted', 'Allowed'],
  ['denied', 'Denied'],
];

const PHOTO_STATUSES: Options<PermissionStatus> = [
  ...STATUSES,
  ['limited', 'Limited'],
];

export function PermissionsSection({
  isHighlighted,
}: {
  isHighlighted: boolean;
}) {
  const { changeOutsideApp } = useDevice();
  const permissions = usePhoneField('permissions');
  const hasReminders = usePhoneField('platform') === 'ios';
  const shownPermissions = PERMISSIONS.filter(
    ([name]) => hasReminders || name !== 'reminders',
  );

  return (
    <Section
      title="Permissions"
      icon={ShieldCheck}
      isHighlighted={isHighlighted}
    >
      <p className="hint">Snapsprig’s page in the phone’s settings.</p>
      {shownPermissions.map(([name, label]) => (
        <Select
          key={name}
          label={label}
          options={name === 'photos' ? PHOTO_STATUSES : STATUSES}
          value={permissions[name]}
          onChange={status =>
            changeOutsideApp({
              permissions: { ...permissions, [name]: status },
            })
          }
        />
      ))}
    </Section>
  );
}
