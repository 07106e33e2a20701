import Bell from 'lucide-react-native/icons/bell';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import { EntryList } from '../controls/EntryList';
import { Section } from '../controls/Section';

export function ActivitySection() {
  const { phone } = useDevice();
  const notifications = usePhoneField('notifications');
  const clipboardText = usePhoneField('clipboardText');

  return (
    <Section title="Notifications and clipboard" icon={Bell}>
      <EntryList
        items={notifications}
        emptyText="The app has sent no notification."
        describeItem={({ title, body }) => ({ title, details: [body] })}
        onChange={remaining => phone.setState({ notifications: remaining })}
      />
      {clipboardText && (
        <p>
          Copied: <q>{clipboardText}</q>
        </p>
      )}
    </Section>
  );
}
