import { compact } from 'es-toolkit';
import { AMOUNT, compilePattern, CONTACT, hasTerm, TERMS } from '../terms';
import { countWords, formatHeading, isSentence } from '../text';
import type { Layout } from './analyzeLayout';
import { type Block, isStackedUnder } from './Block';
import type { Passage } from './Passage';

const { fieldLabel, charge, total, eventNoun } = TERMS;
const NON_NAME = compilePattern`${AMOUNT}|${CONTACT}|^(?:${fieldLabel}|${charge})$|^${total}`;
const OCCASION_ABOVE = compilePattern`${eventNoun} of$`;
const OCCASION_BELOW = compilePattern`^(?:\p{L}+ )?${eventNoun}$`;

/** Returns the words that can name something: a priced item, a value, or the text before a date. */
function getName({ label, value, text, phrases, day, isDateOnly }: Passage) {
  if (value) return AMOUNT.test(value) ? label : value;
  return isDateOnly || day?.isRelative === false ? phrases[0] : text;
}

function scoreHeading(passage: Passage, { bounds, bodySize }: Layout) {
  const { size, marker, label, top, prominence } = passage;
  const name = getName(passage) ?? '';
  if (!/\p{L}{4}|\p{Lu}\p{Ll}{2}|\p{L}{2} \p{L}{2}/u.test(name)) return 0;
  if (countWords(passage.text) > 12 || NON_NAME.test(name)) return 0;
  const isWeak =
    TERMS.genericHeading.exactly.test(name) ||
    (size < 1.15 * bodySize && (marker === 'checkbox' || isSentence(name)));
  const weight = isWeak || (label && passage.isDated) ? 0.65 : label ? 0.85 : 1;
  return weight * prominence * (1 - top / bounds.bottom / 4);
}

/** Reads the place of "From Oslo", or of a station code with its city above or below it. */
function readStation(block: Block, { blocks, bodySize }: Layout) {
  const { label, value = block.text } = block;
  if (/^(?:from|to)$/i.test(label ?? '') && !/[\d@]/.test(value)) return value;
  if (!/^[A-Z]{3}$/.test(value) || block.size < 1.2 * bodySize) return [];
  const below = blocks.find(other => isStackedUnder(other, block))?.text;
  return label ?? (below && !/\d/.test(below) ? below : value);
}

/** Returns the most prominent words near the top, or the route of a ticket that does not spell it out. */
export function findHeading(
  passages: Passage[],
  layout: Layout,
  isTravel: boolean,
): string {
  // Lines of one style differ a little in measured prominence, so the first near the maximum wins.
  const scores = passages.map(passage => scoreHeading(passage, layout));
  const index = scores.findIndex(score => score > 0.94 * Math.max(...scores));
  const heading = passages[index];
  const name = (heading && getName(heading)?.replace(/[.,:!]$/, '')) ?? '';
  const stations = passages.flatMap(passage => readStation(passage, layout));
  if (isTravel && stations.length > 1 && !name.includes(' to '))
    return stations.slice(0, 2).map(formatHeading).join(' to ');
  if (!heading || hasTerm(name, 'eventNoun')) return formatHeading(name);

  // The line above ("wedding of") or below ("Jazz festival") can complete a name.
  const above = passages.findLast(other => isStackedUnder(heading, other));
  const below = passages.find(other => isStackedUnder(other, heading, 0.8));
  const [prefix] = above?.text.match(OCCASION_ABOVE) ?? [];
  const [suffix] = below?.text.match(OCCASION_BELOW) ?? [];
  return compact([prefix, name, suffix]).map(formatHeading).join(' ');
}
