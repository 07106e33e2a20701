import fc from 'fast-check';
import { applyExtraction } from '../../src/domain/applyExtraction';
import { getEventRange } from '../../src/domain/eventTiming';
import { screenshotSchema } from '../../src/domain/screenshot';
import { createExtraction, createRecord, TEST_TIME } from '../support/records';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const dateValueArbitrary = fc
  .tuple(
    fc.constantFrom(
      '2027-06-03',
      '2027-06-04',
      '2027-12-31',
      '0001-01-01',
      '9999-12-31',
    ),
    fc.constantFrom(
      '',
      'T01:00',
      'T23:30',
      'T09:40:00',
      'T22:00:00.500',
      'T22:00:00Z',
      'T15:00:00-04:00',
    ),
  )
  .map(parts => parts.join(''));

const textArbitrary = fc.constantFrom(
  'Pay rent',
  'Pay the rent',
  'Pay the gas bill',
  'Call Sam',
  '...',
  '🎂',
  '',
);

const replyArbitrary = fc.record({
  events: fc.array(
    fc.record({
      title: textArbitrary,
      start: dateValueArbitrary,
      end: fc.option(dateValueArbitrary),
      allDay: fc.boolean(),
    }),
  ),
  tasks: fc.array(
    fc.record({ text: textArbitrary, due: fc.option(dateValueArbitrary) }),
  ),
});

test('turns any valid reply into a record that can be read back, whose events end after they start', () => {
  fc.assert(
    fc.property(replyArbitrary, reply => {
      const record = createRecord(0, reply);
      expect(screenshotSchema.parse(record)).toEqual(record);
      for (const { start, end } of record.events.map(getEventRange))
        expect(end).toBeGreaterThan(start);
    }),
  );
});

test('changes no item when the same reply is applied again, whichever are decided', () => {
  const indexById = ({ events, tasks }) =>
    Object.fromEntries([...events, ...tasks].map(item => [item.id, item]));
  fc.assert(
    fc.property(
      replyArbitrary,
      fc.array(fc.nat(9)),
      (reply, decidedIndexes) => {
        const decideItems = (items, state) =>
          items.map((item, index) =>
            decidedIndexes.includes(index) ? { ...item, state } : item,
          );
        const record = createRecord(0, reply);
        const decided = {
          ...record,
          events: decideItems(record.events, 'dismissed'),
          tasks: decideItems(record.tasks, 'done'),
        };
        expect(
          indexById(
            applyExtraction(decided, createExtraction(reply), TEST_TIME),
          ),
        ).toEqual(indexById(decided));
      },
    ),
  );
});
