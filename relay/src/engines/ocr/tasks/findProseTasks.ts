import type { EngineEvent, EngineTask } from '../../engineOutput';
import type { Topic } from '../interpretation/classifyPage';
import type { Page, Passage } from '../interpretation/Page';
import { countWords, trimPhrase, trimPunctuation } from '../text';
import { CONNECTIVES, COPULAS } from '../vocabulary/grammar';
import {
  DEADLINE_CUES,
  EVENT_DEADLINES,
  EXPIRY_CUES,
  NON_TASK_CUES,
  PAYMENT_TERMS,
  POLITE_ENDINGS,
  REMINDER_CUES,
  REQUEST_CUES,
  TASK_OBJECTS,
  TASK_VERBS,
} from '../vocabulary/tasks';
import { createTask, getTaskWording } from './createTask';
import { findDeadline } from './findDeadline';

export interface TaskContext {
  topic: Topic;
  heading?: string;
  events: EngineEvent[];
}

const OWNED_OBJECT = new RegExp(
  `(?<=your )(?:\\p{L}+ ){0,2}?${TASK_OBJECTS.source}`,
  'iu',
);

/** Elsewhere, an imperative without a deadline is an advertisement, a setting or a step of a recipe. */
const INSTRUCTION_TOPICS: Topic[] = ['event', 'travel', 'reminder', 'chat'];

/** Finds what the page is about, such as the "electricity bill" of "Your electricity bill". */
function findObject({ blocks }: Page): string | undefined {
  const text = blocks.map(block => block.text).join('\n');
  return (OWNED_OBJECT.exec(text) ??
    TASK_OBJECTS.anywhere.exec(text))?.[0].toLowerCase();
}

/** Reads "send the invoice" from "Can you send the invoice". */
function readRequest(
  wording: string,
  { conventions }: Page,
): string | undefined {
  const reminder = REMINDER_CUES.anywhere.exec(wording);
  const cue = reminder ?? REQUEST_CUES.anywhere.exec(wording);
  if (!cue) return undefined;
  const action = trimPunctuation(wording.slice(cue.index + cue[0].length));
  // German puts the verb last.
  const verb =
    conventions.language === 'de' ? TASK_VERBS.anywhere : TASK_VERBS.atStart;
  return reminder || verb.test(action) ? action : undefined;
}

function readInstruction(
  wording: string,
  page: Page,
  hasDeadline: boolean,
): string | undefined {
  if (!TASK_VERBS.atStart.test(wording) || COPULAS.anywhere.test(wording))
    return undefined;
  const complement = wording.replace(TASK_VERBS.atStart, '').trim();
  // The article tells "Order the cake" from "Order summary".
  if (!hasDeadline)
    return CONNECTIVES.atStart.test(complement) &&
      countWords(complement) > 1 &&
      !/^by /.test(complement)
      ? wording
      : undefined;
  const object = !complement && findObject(page);
  return object ? `${wording} the ${object}` : wording;
}

/** Words a task for a statement such as "Payment due" or "Your passport expires". */
function readObligation(
  { text }: Passage,
  wording: string,
  page: Page,
  heading?: string,
): string | undefined {
  const expiry = EXPIRY_CUES.anywhere.exec(wording);
  const owned = expiry && /your .+/i.exec(wording.slice(0, expiry.index))?.[0];
  if (owned) return `Renew y${trimPhrase(owned).slice(1)}`;
  if (!DEADLINE_CUES.anywhere.test(text)) return undefined;

  const subject = trimPhrase(wording.split(DEADLINE_CUES.anywhere)[0] ?? '');
  const context = subject || page.blocks.map(block => block.text).join('\n');
  return PAYMENT_TERMS.anywhere.test(context)
    ? `Pay the ${findObject(page) ?? 'bill'}`
    : subject || heading;
}

/** Finds the requests, instructions and deadlines among `passages`. */
export function findProseTasks(
  passages: Passage[],
  page: Page,
  { topic, heading, events }: TaskContext,
): EngineTask[] {
  return passages.flatMap(passage => {
    if (NON_TASK_CUES.anywhere.test(passage.text)) return [];
    const wording = getTaskWording(passage);
    const isEventSource = events.some(({ sourceText }) =>
      sourceText?.includes(passage.text),
    );
    const hasDeadline =
      Boolean(findDeadline(passage)) ||
      (page.isChat &&
        !isEventSource &&
        passage.mentions.some(({ day }) => day));
    const acceptsInstruction =
      hasDeadline ||
      (!passage.block.field &&
        (events.length > 0 || INSTRUCTION_TOPICS.includes(topic)));
    const action =
      readRequest(wording, page) ??
      (acceptsInstruction
        ? readInstruction(wording, page, hasDeadline)
        : undefined) ??
      (passage.mentions.some(({ day }) => day)
        ? readObligation(passage, wording, page, heading)
        : undefined);
    if (!action) return [];

    const text = trimPunctuation(
      action
        .replace(POLITE_ENDINGS.atEnd, '')
        .replace(EVENT_DEADLINES.atEnd, ''),
    );
    const task = createTask(text, [passage], page);
    const event = EVENT_DEADLINES.anywhere.test(action) && events[0];
    return event
      ? { ...task, due: event.start.replace(/T.*/, ''), weekday: event.weekday }
      : task;
  });
}
