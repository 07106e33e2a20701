import type { DetectedTask } from '@snapsprig/contract';
import type { PhoneCalendarEntry } from '../../../../dev/fakes/phoneState';
import { createEvent, createRecord } from '../../../support/records';

type Item =
  ReturnType<typeof createEvent> | (Partial<DetectedTask> & { text: string });

/** Returns a record that holds only `item`, and has the same title. */
export function createItemRecord(item: Item, index: number) {
  return createRecord(
    index,
    'text' in item
      ? { title: item.text, tasks: [item] }
      : { title: item.title, events: [item] },
  );
}

/** Returns one record per item, newest first. */
export const createItemRecords = (...items: Item[]) =>
  items.map(createItemRecord);

/** Returns a calendar entry that the app did not write. */
export function createExistingEntry(
  title: string,
  start: string,
  end: string,
): PhoneCalendarEntry {
  return {
    id: `existing:${title}`,
    calendarId: 'work',
    title,
    start,
    end,
    allDay: !start.includes('T'),
    location: null,
    notes: '',
    alarmMinutesBefore: 10,
  };
}

export const DENTIST = createEvent('Dentist', '2027-01-19T14:15:00', {
  end: '2027-01-19T15:00:00',
  location: '240 Maple Avenue',
  sourceText: 'January 19th at 2:15 PM',
});
export const DENTIST_ENTRY = {
  title: 'Dentist',
  allDay: false,
  start: '2027-01-19T19:15:00.000Z',
  end: '2027-01-19T20:00:00.000Z',
  location: '240 Maple Avenue',
};
export const CONCERT = createEvent('Concert', '2027-03-13T20:00:00');
export const FESTIVAL = createEvent('Folk festival', '2027-07-16', {
  end: '2027-07-18',
});
export const AMBIGUOUS_DINNER = createEvent('Dinner', '2027-01-22T07:30:00', {
  dateAmbiguities: ['meridiem'],
  sourceText: 'On the 22nd at 7:30',
});

export const BILL = { text: 'Pay the bill', due: '2027-01-20' };
export const UNDATED_TASK = { text: 'Call the landlord' };
