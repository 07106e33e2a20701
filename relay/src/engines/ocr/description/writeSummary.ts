import { compact, lowerFirst, maxBy, upperFirst } from 'es-toolkit';
import { LEAP_YEAR } from '../../../dates/calendar';
import { parsePartialDate } from '../../../dates/partialDate';
import type { EngineOutput } from '../../engineOutput';
import type { Page } from '../page/createPage';
import { AMOUNT, hasTerm, TERMS } from '../terms';
import { countWords, formatHeading, trimCutoff, trimPhrase } from '../text';

type Findings = Pick<EngineOutput, 'title' | 'category' | 'events' | 'tasks'>;

function formatList(items: string[]): string {
  const others = items.length > 3 ? [`${items.length - 3} more`] : [];
  return new Intl.ListFormat('en-GB').format([...items.slice(0, 3), ...others]);
}

/** Formats a partial date as "3 June at 09:40" or "June 3 at 9:40 AM". */
function formatDate(partialDate: string, { dateContext }: Page): string {
  const { monthDay, time, offset } = parsePartialDate(partialDate);
  const locale = dateContext.isDayFirst ? 'en-GB' : 'en-US';
  const date = new Date(`${LEAP_YEAR}-${monthDay}T${time ?? '00:00'}Z`);
  const formatPart = (options: Intl.DateTimeFormatOptions) =>
    date.toLocaleString(locale, { ...options, timeZone: 'UTC' });
  const day = formatPart({ day: 'numeric', month: 'long' });
  const zone = offset ? ` (UTC${offset})` : '';
  return time ? `${day} at ${formatPart({ timeStyle: 'short' })}${zone}` : day;
}

function describeEvents({ events, title }: Findings, page: Page) {
  const [event] = events;
  if (!event) return undefined;
  if (events.length > 1)
    return `${events.length} events: ${formatList(events.map(item => item.title))}`;
  // The app shows the summary under the title, so a trip is named by its flight or train instead.
  const service = TERMS.service.anywhere.exec(page.text.replaceAll(title, ''));
  const subject = title.includes(event.title) ? service?.[0] : event.title;
  const start = formatDate(event.start, page);
  const endDay = parsePartialDate(event.end ?? '').monthDay ?? '';
  const schedule = event.start.includes(endDay)
    ? `on ${start}`
    : `from ${start} to ${formatDate(`--${endDay}`, page)}`;
  const place = event.location ? `, ${event.location}` : '';
  return compact([subject, schedule]).join(' ') + place;
}

function describeTasks({ tasks, title }: Findings, page: Page) {
  const texts = tasks.map(({ text }) => text.replace(/^.\p{Ll}/u, lowerFirst));
  const due = tasks.length === 1 && tasks[0]?.due;
  const deadline = due ? `, due ${formatDate(due, page)}` : '';
  const prefix = /^to.?do/i.test(title) ? '' : 'To do: ';
  return texts[0] && `${prefix}${formatList(texts)}${deadline}`;
}

/** Describes a bill by its total and items, and a product or a payment by its amount. */
function describeAmounts({ category }: Findings, { blocks, bodySize }: Page) {
  const isPurchase = category === 'receipt' || category === 'shopping';
  const priced = blocks
    .filter(
      ({ text, value = text }) => AMOUNT.test(text) && countWords(value) < 3,
    )
    .filter(({ size }) => isPurchase || size > 1.8 * bodySize);
  const total = priced.findLast(({ text }) => TERMS.total.atStart.test(text));
  const items = priced
    .slice(0, total && priced.indexOf(total))
    .flatMap(({ label }) => label?.replace(/^\d+ ?[x×]? /, '') ?? [])
    .filter(label => !hasTerm(label, 'charge'));
  if (total) return compact([total.text, formatList(items)]).join(' for ');
  if (items.length > 1) return `${items.length} items: ${formatList(items)}`;
  const [amount] = maxBy(priced, ({ size }) => size)?.text.match(AMOUNT) ?? [];
  const prefix = category === 'shopping' ? 'Priced at' : 'Amount';
  return amount && `${prefix} ${amount}`;
}

/** Quotes a figure in display type, then the opening sentences or else the first phrases. */
function quoteText({ title }: Findings, { passages, bodySize, isChat }: Page) {
  const figure = passages.find(
    ({ text, size }) => size > 1.8 * bodySize && /^-?\d+[°%]/.test(text),
  );
  const texts = passages
    .filter(passage => !passage.isDateOnly)
    .map(({ text }) => trimCutoff(formatHeading(text)))
    .filter(text => countWords(text) > 1 && !TERMS.greeting.atStart.test(text))
    .filter(text => !title.includes(text) && !text.startsWith(title));
  const [first, second] = texts.filter(
    text => countWords(text) > 4 && (isChat || /[^.][.!?]$/.test(text)),
  );
  if (first) return compact([figure?.text, first, first.length < 70 && second]);
  const phrases = texts.slice(0, 3).map(trimPhrase).join(', ');
  return compact([figure?.text, phrases || 'No events or tasks found']);
}

/** States the events, the amounts and the tasks, or quotes the page where it has none of them. */
export function writeSummary(findings: Findings, page: Page): string {
  const describers = [describeEvents, describeAmounts, describeTasks];
  const facts = compact(describers.map(describe => describe(findings, page)));
  return (facts.length > 0 ? facts : quoteText(findings, page))
    .map(text => upperFirst(text).replace(/(?<![.!?])$/, '.'))
    .join(' ');
}
