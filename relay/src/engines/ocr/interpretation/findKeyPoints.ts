import { MAX_COUNTS } from '@snapsprig/contract';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import { countWords, isSentence } from '../text';
import {
  AMOUNT,
  CHARGE_LABELS,
  CONTACT,
  REFERENCES,
  TOTAL_LABELS,
} from '../vocabulary/facts';
import { CONNECTIVES } from '../vocabulary/grammar';

import { DEPARTURE_POINTS, STREET_ADDRESS } from '../vocabulary/places';
import { isDateOnly, isTimestampField, type Page, type Passage } from './Page';

const MAX_KEY_POINT_COUNT = 8;
const MAX_KEY_POINT_WORDS = 16;

const isOnlyDate = (passage: Passage, { passages, bodySize }: Page) =>
  passage.block.size >= 0.95 * bodySize &&
  passages.every(other => other === passage || other.mentions.length === 0);

/** Ranks a passage by how likely the user is to copy it, from 1 down. Returns 0 for no fact. */
function rankFact(passage: Passage, page: Page): number {
  const { text, block, mentions } = passage;
  if (
    countWords(text) > MAX_KEY_POINT_WORDS ||
    isTimestampField(passage) ||
    text.endsWith('?')
  )
    return 0;
  if (
    REFERENCES.anywhere.test(text) ||
    (TOTAL_LABELS.atStart.test(text) && AMOUNT.test(text))
  )
    return 1;
  if (
    CONTACT.test(text) ||
    STREET_ADDRESS.test(text) ||
    DEPARTURE_POINTS.anywhere.test(text)
  )
    return 2;
  if (isDateOnly(passage))
    return mentions.some(
      ({ day, time }) => time && (day ?? isOnlyDate(passage, page)),
    )
      ? 3
      : 0;
  if (!/\p{L}{3}/u.test(text)) return 0;
  if (block.field) return CHARGE_LABELS.atStart.test(text) ? 4 : 2;
  if (/\d/.test(text) && (text.split(' ').length > 2 || /%|\d{5}/.test(text)))
    return 3;
  return block.marker &&
    !page.isChat &&
    countWords(text) > 2 &&
    !isSentence(text)
    ? 4
    : 0;
}

/** Selects the facts among `passages`: codes, totals, addresses, labelled values and figures. */
export function findKeyPoints(passages: Passage[], page: Page): string[] {
  const facts = passages
    .map(passage => ({ text: passage.text, rank: rankFact(passage, page) }))
    .filter(({ rank }) => rank > 0);
  return uniq(sortBy(facts, ['rank']).map(({ text }) => text)).slice(
    0,
    MAX_KEY_POINT_COUNT,
  );
}

/** Lists the distinct words of the page. Where there are too many, names and long words stay. */
export function listKeywords({ blocks, buttons }: Page): string[] {
  const words = [...blocks, ...buttons]
    .flatMap(
      ({ text }) => text.match(/[\p{L}\d][\p{L}\d'.-]+[\p{L}\d]/gu) ?? [],
    )
    .filter(word => !CONNECTIVES.exactly.test(word));
  const getWeight = (word: string) =>
    word.length + (/^\p{Lu}/u.test(word) ? 3 : 0);
  return uniqBy(words, word => word.toLowerCase())
    .sort((a, b) => getWeight(b) - getWeight(a))
    .slice(0, MAX_COUNTS.keywords);
}
