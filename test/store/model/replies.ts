import fc from 'fast-check';
import type { ExtractionFailure } from '../../../src/services/ExtractionClient';
import { createSuccess, type TestApp } from '../support/TestApp';
import type { Model } from './Model';

/** The items resemble each other in start, text or due date, so that a wrong match shows. */
const EVENTS = [
  { title: 'Flight to Lisbon', start: '2027-06-03T09:40:00', allDay: false },
  { title: 'Team standup', start: '2027-06-03T09:40:00', allDay: false },
  { title: 'Folk festival', start: '2027-07-10', allDay: true },
].map((event, index) => ({ ...event, sourceText: `event ${index}` }));

const TASKS = [
  { text: 'Pay the rent', due: '2027-02-01' },
  { text: 'Pay the rent', due: '2027-03-01' },
  { text: 'Check in online', due: null },
].map((task, index) => ({ ...task, sourceText: `task ${index}` }));

export const FULL_REPLY = {
  kind: 'ok' as const,
  eventIndexes: [0, 1, 2],
  taskIndexes: [0, 1, 2],
  suffix: '',
};

type Reply = typeof FULL_REPLY | ExtractionFailure;

/** The two similar items come together: one of them alone could be a rewording of the other. */
const indexesArbitrary = fc.constantFrom([0, 1, 2], [2, 1, 0], [1, 0], [2], []);

export const successArbitrary = fc.record({
  kind: fc.constant('ok' as const),
  eventIndexes: indexesArbitrary,
  taskIndexes: indexesArbitrary,
  suffix: fc.constantFrom('', ' today'),
});

export const failureArbitrary = fc.constantFrom<ExtractionFailure>(
  { kind: 'unreachable' },
  { kind: 'malformed' },
  { kind: 'busy', retryAfterMs: 30_000 },
  { kind: 'refused', statusCode: 500 },
);

export const createReplyItems = ({
  eventIndexes,
  taskIndexes,
  suffix,
}: typeof FULL_REPLY) => ({
  events: eventIndexes.map(index => ({
    ...EVENTS[index],
    title: EVENTS[index].title + suffix,
  })),
  tasks: taskIndexes.map(index => ({
    ...TASKS[index],
    text: TASKS[index].text + suffix,
  })),
});

/** Answers the upload at `index` modulo their number, if there is any. */
export async function sendReply(
  app: TestApp,
  model: Model,
  reply: Reply,
  index = 0,
) {
  if (app.requests.length === 0) return;
  const requestIndex = index % app.requests.length;
  if (reply.kind !== 'ok') return app.sendReply(reply, requestIndex);

  const { assetId, tier, signal } = app.requests[requestIndex];
  // Tiles are merged by their wording, so the replies for one tall image must agree on it.
  const isTiled = app.records.some(
    record => record.assetId === assetId && record.height > 3 * record.width,
  );
  const items = createReplyItems(isTiled ? { ...reply, suffix: '' } : reply);
  const summary = model.createUniqueText('Reply');
  model.replies.set(summary, { tier, isLate: signal.aborted });
  return app.sendReply(createSuccess({ summary, ...items }), requestIndex);
}
