import { createEvent, createRecord } from '../../../support/records';
import { createItemRecord } from './records';

const SCREENSHOT_COUNT = 70;

// Every date is before daylight saving starts, so each wall time is at UTC−5.
export const CERTAIN_EVENTS = [
  createEvent('Parents evening', '2027-01-12T17:30:00', {
    end: '2027-01-12T19:00:00',
    location: 'Room 4',
  }),
  createEvent('Haircut', '2027-01-13T11:00:00'),
  createEvent('Dentist', '2027-01-19T14:15:00', { location: 'Maple Avenue' }),
  createEvent('Book club', '2027-01-21T19:00:00'),
  createEvent('Webinar', '2027-01-27T11:00:00', { end: '2027-01-27T12:30:00' }),
  createEvent('Moving day', '2027-01-30'),
  createEvent('Car service', '2027-02-03T08:00:00'),
  createEvent('TP 205', '2027-02-12T09:40:00', { location: 'Gate B12' }),
  createEvent('Hotel stay', '2027-02-13', { end: '2027-02-16' }),
  createEvent('Concert', '2027-03-06T20:00:00'),
];

export const AMBIGUOUS_EVENTS = [
  createEvent('Dinner', '2027-01-15T19:30:00', {
    dateAmbiguities: ['meridiem'],
  }),
  createEvent('Eye test', '2027-03-04T10:20:00', {
    dateAmbiguities: ['date_order'],
  }),
];

export const DISMISSED_EVENTS = [
  createEvent('Flash sale', '2027-01-09'),
  createEvent('Open house', '2027-01-23T13:00:00'),
  createEvent('Product launch', '2027-02-09T12:00:00'),
];

export const REMINDED_TASKS = (
  [
    [
      'Sign the form',
      '2027-01-18',
      'The evening before',
      '2027-01-17T18:00:00',
    ],
    ['Pay the bill', '2027-01-20', 'When due', '2027-01-20T09:00:00'],
    [
      'Send the report',
      '2027-01-22T17:00:00',
      'When due',
      '2027-01-22T17:00:00',
    ],
    [
      'Return the shoes',
      '2027-01-25',
      'The evening before',
      '2027-01-24T18:00:00',
    ],
    ['Cancel the trial', '2027-02-01', 'When due', '2027-02-01T09:00:00'],
    [
      'Renew the passport',
      '2027-02-05',
      'Tomorrow morning',
      '2027-01-08T09:00:00',
    ],
    ['Call the landlord', null, 'This evening', '2027-01-07T18:00:00'],
    ['Book the van', null, 'Tomorrow morning', '2027-01-08T09:00:00'],
  ] as const
).map(([text, due, preset, alarmTime]) => ({ text, due, preset, alarmTime }));

export const COMPLETED_TASKS = [
  'Reply to Priya',
  'Buy boxes',
  'Download the workbook',
  'Water the plants',
].map(text => ({ text }));

const itemRecords = [
  ...DISMISSED_EVENTS,
  ...AMBIGUOUS_EVENTS,
  ...REMINDED_TASKS,
  ...CERTAIN_EVENTS,
  ...COMPLETED_TASKS,
].map(createItemRecord);

export const SUMMARY_RECORDS = Array.from(
  { length: SCREENSHOT_COUNT - itemRecords.length },
  (_, index) =>
    createRecord(itemRecords.length + index, {
      title: `Article ${index + 1}`,
      summary: `The main point of article ${index + 1}.`,
    }),
);

export const WEEK_RECORDS = [...itemRecords, ...SUMMARY_RECORDS];
