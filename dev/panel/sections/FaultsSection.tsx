import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { toggleItem } from '../../components/toggleItem';
import type { Fault } from '../../fakes/phoneState';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import type { Options } from '../controls/ChoiceProps';
import { Section } from '../controls/Section';
import { Switch } from '../controls/Switch';

const FAULTS: Options<Fault> = [
  ['keyValueWrite', 'Database writes fail'],
  ['imageWrite', 'Image writes fail'],
  ['calendarWrite', 'Calendar writes fail'],
  ['reminderWrite', 'Reminder writes fail'],
  ['keychainWrite', 'Keychain writes fail'],
  ['keychainRead', 'Keychain reads fail'],
  ['photoLibraryRead', 'Photo library reads fail'],
  ['stalledImage', 'Images never finish loading'],
  ['noWritableCalendar', 'No writable calendar or list'],
  ['backgroundTimeout', 'Background task times out'],
];

export function FaultsSection() {
  const { phone } = useDevice();
  const faults = usePhoneField('faults');

  return (
    <Section title="Faults" icon={TriangleAlert} count={faults.length}>
      {FAULTS.map(([fault, label]) => (
        <Switch
          key={fault}
          label={label}
          isOn={faults.includes(fault)}
          onChange={() => phone.setState({ faults: toggleItem(faults, fault) })}
        />
      ))}
    </Section>
  );
}
