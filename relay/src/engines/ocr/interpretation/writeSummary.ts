import { compact, maxBy } from 'es-toolkit';
import { parsePartialDate } from '../../../dates/partialDate';
import type { EngineEvent, EngineOutput, EngineTask } from '../../engineOutput';
import { countWords, formatHeading, isSentence } from '../text';
import {
  AMOUNT,
  CHARGE_LABELS,
  PAYMENT_METHODS,
  TOTAL_LABELS,
} from '../vocabulary/facts';
import { GREETINGS } from '../vocabulary/grammar';
import { isDateOnly, type Page } from './Page';

const MAX_LISTED_COUNT = 3;
/** A summary takes a second sentence from the page only while it is shorter than this. */
const SHORT_SUMMARY_LENGTH = 70;

const endSentence = (text: string) => (/[.!?]$/.test(text) ? text : `${text}.`);

function formatList(items: string[]): string {
  const otherCount = items.length - MAX_LISTED_COUNT;
  return new Intl.ListFormat('en-GB').format(
    otherCount > 0
      ? [...items.slice(0, MAX_LISTED_COUNT), `${otherCount} more`]
      : items,
  );
}

/** Formats a partial date as "3 June at 09:40" or "June 3 at 9:40 AM". */
function formatDate(partialDate: string, { conventions }: Page): string {
  const { monthDay, time } = parsePartialDate(partialDate);
  const locale = conventions.isDayFirst ? 'en-GB' : 'en-US';
  // Any leap year will do, since the year is not shown.
  const date = new Date(`2000-${monthDay}T${time ?? '00:00'}Z`);
  const day = date.toLocaleDateString(locale, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return time
    ? `${day} at ${date.toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' })}`
    : day;
}

function describeEvents(events: EngineEvent[], page: Page): string | undefined {
  const [event] = events;
  if (events.length > 1)
    return `${events.length} events: ${formatList(events.map(({ title }) => title))}`;
  if (!event) return undefined;
  const start = formatDate(event.start, page);
  const schedule =
    event.allDay && event.end
      ? `from ${start} to ${formatDate(event.end, page)}`
      : `on ${start}`;
  return compact([`${event.title} ${schedule}`, event.location]).join(', ');
}

function describeTasks(tasks: EngineTask[], page: Page): string | undefined {
  const [task] = tasks;
  if (tasks.length > 1)
    return `${tasks.length} tasks: ${formatList(tasks.map(({ text }) => text))}`;
  return task?.due
    ? `${task.text} by ${formatDate(task.due, page)}`
    : task?.text;
}

/** Describes a bill by its total and items, or a product by its price. */
function describePurchase({ blocks }: Page): (string | undefined)[] {
  const priced = blocks.filter(({ text }) => AMOUNT.test(text));
  const total = priced.findLast(({ text }) => TOTAL_LABELS.atStart.test(text));
  const items = priced
    .filter(
      ({ top, text }) =>
        top < (total?.top ?? Infinity) &&
        !CHARGE_LABELS.anywhere.test(text) &&
        !TOTAL_LABELS.atStart.test(text),
    )
    .flatMap(({ field }) => field?.label.replace(/^\d+ (?:× )?/, '') ?? []);
  const payment = blocks.find(({ text }) =>
    PAYMENT_METHODS.atStart.test(text),
  )?.text;
  if (total)
    return [
      items.length > 0 ? `${total.text} for ${formatList(items)}` : total.text,
      payment,
    ];
  if (items.length > 1) return [`${items.length} items: ${formatList(items)}`];
  const price = AMOUNT.exec(maxBy(priced, ({ size }) => size)?.text ?? '')?.[0];
  return price ? [`Priced at ${price}`, payment] : [];
}

/** Quotes the opening sentences, or else lists the first phrases. */
function describeText({ passages }: Page, title: string): string[] {
  const texts = passages
    .filter(
      passage => !isDateOnly(passage) && !GREETINGS.atStart.test(passage.text),
    )
    .map(({ text }) => text)
    .filter(
      text =>
        /^[\p{Lu}\d¿¡"]/u.test(text) && !title.includes(formatHeading(text)),
    );
  const [first, second] = texts.filter(
    text => isSentence(text) && countWords(text) > 4,
  );
  if (first)
    return second && first.length < SHORT_SUMMARY_LENGTH
      ? [first, second]
      : [first];
  const phrases = texts.filter(text => countWords(text) > 1).map(formatHeading);
  return [
    phrases.length > 0 ? phrases.slice(0, MAX_LISTED_COUNT).join(', ') : title,
  ];
}

/** States the events, the purchase and the tasks, or quotes the page where it has none of them. */
export function writeSummary(
  page: Page,
  {
    title,
    category,
    events,
    tasks,
  }: Pick<EngineOutput, 'title' | 'category' | 'events' | 'tasks'>,
): string {
  const isPurchase = category === 'receipt' || category === 'shopping';
  const facts = compact([
    describeEvents(events, page),
    ...(isPurchase ? describePurchase(page) : []),
    describeTasks(tasks, page),
  ]);
  return (facts.length > 0 ? facts : describeText(page, title))
    .map(endSentence)
    .join(' ');
}
