import type { EngineEvent } from '../../engineOutput';
import { formatHeading, trimPhrase } from '../text';
import { GENERIC_HEADINGS } from '../vocabulary/interface';
import type { Page } from './Page';

const OPENING_WORD_COUNT = 8;

function readOpeningWords({ blocks, buttons }: Page): string {
  const text = [...blocks, ...buttons].map(block => block.text).join(' ');
  return formatHeading(
    trimPhrase(text.split(' ', OPENING_WORD_COUNT).join(' ')),
  );
}

/** Returns `heading`, unless it is missing, says less than the page's event, or is one item of a list. */
export function chooseTitle(
  page: Page,
  heading: string | undefined,
  events: EngineEvent[],
  listItemTexts: string[],
): string {
  const eventTitles = events.map(({ title }) => title);
  const onlyEventTitle = events.length === 1 ? eventTitles[0] : undefined;
  if (!heading)
    return (
      onlyEventTitle ??
      (page.chatName ? `Chat with ${page.chatName}` : readOpeningWords(page))
    );
  if (events.length > 1 && eventTitles.includes(heading)) return 'Agenda';
  if (listItemTexts.length > 1 && listItemTexts.includes(heading))
    return 'Task list';
  return GENERIC_HEADINGS.exactly.test(heading) ||
    onlyEventTitle?.startsWith(heading)
    ? (onlyEventTitle ?? heading)
    : heading;
}
