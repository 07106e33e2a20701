import { maxBy } from 'es-toolkit';
import { isSameRow } from '../geometry';
import {
  type Block,
  findBlockAbove,
  findBlockBelow,
  getProminence,
} from '../layout/Block';
import { countWords, formatHeading, trimPunctuation } from '../text';
import {
  DESTINATION_LABELS,
  EVENT_NOUNS,
  ORIGIN_LABELS,
} from '../vocabulary/events';
import { AMOUNT, CONTACT } from '../vocabulary/facts';
import { FIELD_LABELS, GENERIC_HEADINGS } from '../vocabulary/interface';
import { isDateOnly, type Page } from './Page';

const MAX_HEADING_WORDS = 12;
const STATION_CODE = /^[A-Z]{3}$/;
const OCCASION_LEAD_IN = new RegExp(
  `${EVENT_NOUNS.source} (?:of|for|von|de)$`,
  'iu',
);

const getValue = (block: Block) => block.field?.value ?? block.text;

/** Reads "Seattle to Denver" from two labelled places, or from two large station codes in a row. */
function findRoute({ blocks, bodySize }: Page): string | undefined {
  const [origin, destination] = [ORIGIN_LABELS, DESTINATION_LABELS].map(
    labels =>
      blocks.find(
        ({ field }) =>
          field &&
          labels.exactly.test(field.label) &&
          !/[\d@]/.test(field.value),
      )?.field?.value,
  );
  if (origin && destination)
    return `${formatHeading(origin)} to ${formatHeading(destination)}`;

  const [from, to] = blocks.filter(
    block => STATION_CODE.test(getValue(block)) && block.size > 1.2 * bodySize,
  );
  if (!from || !to || !isSameRow(from, to)) return undefined;
  const getName = (code: Block) => {
    const name = code.field?.label ?? findBlockBelow(code, blocks)?.text;
    return name && !/\d/.test(name) ? formatHeading(name) : getValue(code);
  };
  return `${getName(from)} to ${getName(to)}`;
}

function scoreHeading(block: Block, { bounds }: Page): number {
  const text = getValue(block);
  const isWeak =
    GENERIC_HEADINGS.exactly.test(text) ||
    /[.,:]$/.test(text) ||
    block.marker?.isEmptyCheckbox;
  return (
    getProminence(block) *
    (1 - (0.5 * block.top) / bounds.bottom) *
    (isWeak ? 0.65 : 1) *
    (block.field ? 0.8 : 1)
  );
}

/** Completes a name with the occasion printed next to it: "wedding of" above, or "Folk festival" below. */
function addOccasion(heading: Block, blocks: Block[]): string {
  const name = formatHeading(trimPunctuation(getValue(heading)));
  if (EVENT_NOUNS.anywhere.test(name)) return name;
  const leadIn = OCCASION_LEAD_IN.exec(
    findBlockAbove(heading, blocks)?.text ?? '',
  )?.[0];
  if (leadIn) return `${formatHeading(leadIn)} ${name}`;
  const below = findBlockBelow(heading, blocks, 0.8)?.text ?? '';
  return countWords(below) <= 2 && EVENT_NOUNS.atEnd.test(below)
    ? `${name} ${formatHeading(below)}`
    : name;
}

/** Returns the most prominent words near the top, or the route of a ticket that does not spell it out. */
export function findHeading(page: Page, isTravel: boolean): string | undefined {
  const candidates = page.passages
    .filter(
      passage =>
        !isDateOnly(passage) &&
        !(passage.block.field && passage.mentions.length > 0),
    )
    .map(({ block }) => block)
    .filter(block => {
      const text = getValue(block);
      return (
        /\p{L}{4}|\p{Lu}\p{Ll}{2}|\p{L}{2} \p{L}{2}/u.test(text) &&
        countWords(text) <= MAX_HEADING_WORDS &&
        ![AMOUNT, CONTACT, FIELD_LABELS.exactly].some(pattern =>
          pattern.test(text),
        )
      );
    });
  const block = maxBy(candidates, candidate => scoreHeading(candidate, page));
  const heading = block && addOccasion(block, page.blocks);
  const namesRoute = / (?:to|nach|[–-]) /.test(heading ?? '');
  return isTravel && !namesRoute ? (findRoute(page) ?? heading) : heading;
}
