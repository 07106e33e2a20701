import ListChecks from 'lucide-react-native/icons/list-checks';
import type { PhoneReminder } from '../../fakes/phoneState';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import { EntryList } from '../controls/EntryList';
import { Section } from '../controls/Section';
import { DATE_TIME_FORMAT } from '../dateFormats';

const EMPTY_TEXTS = {
  ios: 'Reminders that you create in the app appear here.',
  android: 'On Android, a reminder is a calendar event with an alarm.',
};

export function RemindersSection() {
  const { changeOutsideApp } = useDevice();
  const platform = usePhoneField('platform');
  const lists = usePhoneField('reminderLists');
  const reminders = usePhoneField('reminders');

  function describeReminder({
    title,
    notes,
    alarmAt,
    listId,
    isCompleted,
  }: PhoneReminder) {
    const list = lists.find(({ id }) => id === listId);
    const alarm = alarmAt && DATE_TIME_FORMAT.format(Date.parse(alarmAt));
    return {
      title,
      notes,
      color: list?.color,
      details: [isCompleted && 'Completed', alarm, list?.title],
    };
  }

  return (
    <Section title="Reminders" icon={ListChecks} count={reminders.length}>
      <EntryList
        items={reminders}
        emptyText={EMPTY_TEXTS[platform]}
        describeItem={describeReminder}
        onChange={remaining => changeOutsideApp({ reminders: remaining })}
      />
    </Section>
  );
}
