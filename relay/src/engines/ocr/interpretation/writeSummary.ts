import type { Category } from '@snapsprig/contract';
import { compact, lowerFirst, maxBy, upperFirst } from 'es-toolkit';
import { parsePartialDate } from '../../../dates/partialDate';
import type { EngineEvent, EngineOutput, EngineTask } from '../../engineOutput';
import { findBlockBelow } from '../layout/Block';
import { countWords, formatHeading, isSentence, trimPhrase } from '../text';
import {
  AMOUNT,
  CHARGE_LABELS,
  PAYMENT_METHODS,
  SERVICE_NUMBERS,
  TOTAL_LABELS,
} from '../vocabulary/facts';
import { GREETINGS } from '../vocabulary/grammar';
import { TASK_VERBS } from '../vocabulary/tasks';
import { isDateOnly, isTimestampField, type Page } from './Page';

const MAX_LISTED_COUNT = 3;
/** A summary takes a second sentence from the page only while it is shorter than this. */
const SHORT_SUMMARY_LENGTH = 70;

const PRICE_LABELS: Partial<Record<Category, string>> = {
  receipt: 'Amount',
  shopping: 'Priced at',
};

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
  const { monthDay, time, offset } = parsePartialDate(partialDate);
  const locale = conventions.isDayFirst ? 'en-GB' : 'en-US';
  // Any leap year will do, since the year is not shown.
  const date = new Date(`2000-${monthDay}T${time ?? '00:00'}Z`);
  const day = date.toLocaleDateString(locale, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  if (!time) return day;
  const clock = date.toLocaleTimeString(locale, {
    timeStyle: 'short',
    timeZone: 'UTC',
  });
  return `${day} at ${clock}${offset ? ` (UTC${offset})` : ''}`;
}

function describeEvents(
  events: EngineEvent[],
  page: Page,
  pageTitle: string,
): string | undefined {
  const [event] = events;
  if (events.length > 1)
    return `${events.length} events: ${formatList(events.map(({ title }) => title))}`;
  if (!event) return undefined;

  // The app shows the summary under the title, so a trip is named by its flight or train instead.
  const service = page.blocks
    .map(({ text }) => SERVICE_NUMBERS.anywhere.exec(text)?.[0])
    .find(Boolean);
  const subject = event.title === pageTitle ? service : event.title;
  const start = formatDate(event.start, page);
  const endDay = parsePartialDate(event.end ?? '').monthDay;
  const isMultiDay = event.end && endDay && !event.start.includes(endDay);
  const schedule = isMultiDay
    ? `from ${start} to ${formatDate(`--${endDay}`, page)}`
    : `on ${start}`;
  return compact([
    upperFirst(compact([subject, schedule]).join(' ')),
    event.location,
  ]).join(', ');
}

function describeTasks(tasks: EngineTask[], page: Page): string | undefined {
  const [task] = tasks;
  if (!task) return undefined;
  const areVerbs =
    tasks.every(({ text }) => /^\p{Lu}\p{Ll}/u.test(text)) &&
    tasks.some(({ text }) => TASK_VERBS.atStart.test(text));
  const texts = tasks.map(({ text }) => (areVerbs ? lowerFirst(text) : text));
  const deadline =
    tasks.length === 1 && task.due ? `, due ${formatDate(task.due, page)}` : '';
  return `To do: ${formatList(texts)}${deadline}`;
}

/** Describes a bill by its total and items, or a product by its price. */
function describePurchase(
  { blocks }: Page,
  priceLabel: string,
): (string | undefined)[] {
  const priced = blocks.filter(
    ({ text, field }) => AMOUNT.test(text) && (field ?? !isSentence(text)),
  );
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
  const features = blocks
    .filter(
      ({ marker, text, field }) => marker && !field && countWords(text) > 2,
    )
    .map(({ text }) => text);
  return price
    ? [`${priceLabel} ${price}`, payment ?? features.slice(0, 2).join(', ')]
    : [];
}

/** Returns an amount or a temperature in display type. */
function describeMainFigure({ blocks, bodySize }: Page): string | undefined {
  const figure = blocks.find(
    ({ text, size }) =>
      size > 1.8 * bodySize && (AMOUNT.test(text) || /\d°/.test(text)),
  );
  if (!figure?.text.includes('°'))
    return figure && `Amount ${AMOUNT.exec(figure.text)?.[0]}`;
  return compact([
    figure.field?.value ?? figure.text,
    findBlockBelow(figure, blocks, 0.6)?.text,
  ]).join(', ');
}

/** Quotes the opening sentences, or else lists the first phrases. */
function describeText({ passages, isChat }: Page, title: string): string[] {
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
    text => (isChat || isSentence(text)) && countWords(text) > 4,
  );
  if (first)
    return second && first.length < SHORT_SUMMARY_LENGTH
      ? [first, second]
      : [first];
  const figures = passages.filter(
    passage =>
      passage.block.field &&
      /\d/.test(passage.text) &&
      !isTimestampField(passage),
  );
  const phrases =
    figures.length > 1
      ? figures.map(({ text }) => text)
      : texts
          .filter(text => countWords(trimPhrase(text)) > 1)
          .map(formatHeading);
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
  const priceLabel = PRICE_LABELS[category];
  const facts = compact([
    describeEvents(events, page, title),
    ...(priceLabel ? describePurchase(page, priceLabel) : []),
    describeTasks(tasks, page),
  ]);
  const figure =
    priceLabel || events.length > 0 ? undefined : describeMainFigure(page);
  return compact([
    figure,
    ...(facts.length > 0 ? facts : describeText(page, title)),
  ])
    .map(endSentence)
    .join(' ');
}
