import { isSameRow } from '../geometry';
import {
  type Block,
  findBlockAbove,
  findBlockBelow,
  getProminence,
} from '../layout/Block';
import {
  countWords,
  formatHeading,
  trimPhrase,
  trimPunctuation,
} from '../text';
import {
  DESTINATION_LABELS,
  EVENT_NOUNS,
  ORIGIN_LABELS,
} from '../vocabulary/events';
import { AMOUNT, CONTACT, TOTAL_LABELS } from '../vocabulary/facts';
import { FIELD_LABELS, GENERIC_HEADINGS } from '../vocabulary/interface';
import { isDateOnly, type Page } from './Page';

const MAX_HEADING_WORDS = 12;
const STATION_CODE = /^[A-Z]{3}$/;
const OCCASION_LEAD_IN = new RegExp(
  `${EVENT_NOUNS.source} (?:of|for|von|de)$`,
  'iu',
);

/** Returns the part of a block that can name something: the item of a price, or the value of a label. */
const getName = ({ field, text }: Block) =>
  field ? (AMOUNT.test(field.value) ? field.label : field.value) : text;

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
    block => STATION_CODE.test(getName(block)) && block.size > 1.2 * bodySize,
  );
  if (!from || !to || !isSameRow(from, to)) return undefined;
  const getPlace = (code: Block) => {
    const name = code.field?.label ?? findBlockBelow(code, blocks)?.text;
    return name && !/\d/.test(name) ? formatHeading(name) : getName(code);
  };
  return `${getPlace(from)} to ${getPlace(to)}`;
}

function scoreHeading(block: Block, { bounds, bodySize }: Page): number {
  const text = getName(block);
  const isWeak =
    GENERIC_HEADINGS.exactly.test(text) ||
    /[.,:]$|^[\d,.]+K? \p{L}+$/u.test(text) ||
    (block.marker?.isEmptyCheckbox && block.size < 1.15 * bodySize);
  const position = block.top / bounds.bottom;
  return (
    getProminence(block) *
    (1 - 0.25 * position) *
    (isWeak ? 0.65 : 1) *
    (block.field ? 0.85 : 1)
  );
}

/** Reads "Dinner with Sam" from "Dinner with Sam on 12 March". */
function removeDate(heading: Block, { passages }: Page): string {
  const dated = passages.find(
    ({ text, mentions }) =>
      text === heading.text &&
      mentions.some(({ day }) => day?.isRelative === false),
  );
  const subject = dated?.undatedText.split('·').map(trimPhrase).find(Boolean);
  return formatHeading(subject ?? trimPunctuation(getName(heading)));
}

/** Completes a name with the occasion printed next to it: "wedding of" above, or "Folk festival" below. */
function addOccasion(name: string, heading: Block, blocks: Block[]): string {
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
      const text = getName(block);
      return (
        /\p{L}{4}|\p{Lu}\p{Ll}{2}|\p{L}{2} \p{L}{2}/u.test(text) &&
        countWords(text) <= MAX_HEADING_WORDS &&
        ![AMOUNT, CONTACT, FIELD_LABELS.exactly, TOTAL_LABELS.atStart].some(
          pattern => pattern.test(text),
        )
      );
    });
  // Lines of one style differ a little in measured prominence, so the first near the maximum wins.
  const scores = candidates.map(candidate => scoreHeading(candidate, page));
  const block =
    candidates[scores.findIndex(score => score > 0.94 * Math.max(...scores))];
  const heading =
    block && addOccasion(removeDate(block, page), block, page.blocks);
  const namesRoute = / (?:to|nach|[–-]) /.test(heading ?? '');
  return isTravel && !namesRoute ? (findRoute(page) ?? heading) : heading;
}
