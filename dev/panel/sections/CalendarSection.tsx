import Calendar from 'lucide-react-native/icons/calendar';
import { toTimestamp } from '../../../src/domain/dates';
import type { PhoneCalendarEntry } from '../../fakes/phoneState';
import { useDevice, usePhoneField } from '../../hooks/useDevice';
import { EntryList } from '../controls/EntryList';
import { Section } from '../controls/Section';
import { DATE_FORMAT, DATE_TIME_FORMAT } from '../dateFormats';

export function CalendarSection() {
  const { changeOutsideApp } = useDevice();
  const calendars = usePhoneField('calendars');
  const entries = usePhoneField('calendarEntries');

  function describeEntry(entry: PhoneCalendarEntry) {
    const calendar = calendars.find(({ id }) => id === entry.calendarId);
    const format = entry.allDay ? DATE_FORMAT : DATE_TIME_FORMAT;
    const timeRange = format.formatRange(
      toTimestamp(entry.start),
      toTimestamp(entry.end),
    );
    return {
      ...entry,
      color: calendar?.color,
      details: [timeRange, entry.location, calendar?.title],
    };
  }

  return (
    <Section title="Calendar" icon={Calendar} count={entries.length}>
      <EntryList
        items={entries}
        emptyText="Events that you add in the app appear here."
        describeItem={describeEntry}
        onChange={calendarEntries => changeOutsideApp({ calendarEntries })}
      />
    </Section>
  );
}
