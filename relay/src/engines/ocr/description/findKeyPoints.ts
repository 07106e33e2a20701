import { MAX_COUNTS } from '@snapsprig/contract';
import { sortBy, uniq, uniqBy } from 'es-toolkit';
import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { CONTACT, hasTerm, STREET_ADDRESS, TERMS } from '../terms';
import { countWords, joinTexts, trimCutoff } from '../text';

const MAX_KEY_POINT_COUNT = 8;
const PLACES = [CONTACT, STREET_ADDRESS, TERMS.departurePoint.anywhere];

/** Ranks a passage by how likely the user is to copy it, from 1 down. Returns 0 for no fact. */
function rankFact(passage: Passage, { passages, isChat }: Page): number {
  const { text, label = '', marker, day, time } = passage;
  const isOnlyDate = passages.filter(({ isDated }) => isDated).length === 1;
  if (passage.isDateOnly) return time && (day ?? isOnlyDate) ? 3 : 0;
  if (!/(?:\p{L}{3}|-\d{4})[^?]*$/u.test(text) || countWords(text) > 16)
    return 0;
  if (hasTerm(text, 'reference') || TERMS.total.atStart.test(label)) return 1;
  if (TERMS.charge.atStart.test(label)) return 4;
  if (label || PLACES.some(pattern => pattern.test(text))) return 2;
  if (text.split(' ').length < 3 && !/%|\d{5}/.test(text)) return 0;
  return /\d/.test(text) ? 3 : marker && !isChat ? 4 : 0;
}

/** Selects the facts among `passages`: codes, totals, addresses, labelled values and figures. */
export function findKeyPoints(passages: Passage[], page: Page): string[] {
  const getRank = (passage: Passage) => rankFact(passage, page);
  const facts = sortBy(passages.filter(getRank), [getRank]);
  const texts = uniq(facts.map(({ text }) => trimCutoff(text)));
  return texts.slice(0, MAX_KEY_POINT_COUNT);
}

/** Lists the distinct words of the page. Where there are too many, names and long words stay. */
export function listKeywords({ blocks, buttons }: Page): string[] {
  const text = joinTexts([...blocks, ...buttons]);
  const words = text.match(/[\p{L}\d][\p{L}\d'.-]+[\p{L}\d]/gu) ?? [];
  const getWeight = (word: string) =>
    word.length + (/^\p{Lu}/u.test(word) ? 3 : 0);
  return uniqBy(words, word => word.toLowerCase())
    .filter(word => !TERMS.connective.exactly.test(word))
    .sort((a, b) => getWeight(b) - getWeight(a))
    .slice(0, MAX_COUNTS.keywords);
}
