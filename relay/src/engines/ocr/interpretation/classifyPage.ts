import type { Category } from '@snapsprig/contract';
import { maxBy } from 'es-toolkit';
import { countWords } from '../text';
import { CATEGORY_TERMS } from '../vocabulary/categories';
import { AMOUNT } from '../vocabulary/facts';
import type { Page } from './Page';

const MIN_SCORE = 2;
const MIN_PARAGRAPH_WORDS = 15;

/** The category that a page's content suggests, or undefined where it has too little evidence for any. */
export type Topic = Category | undefined;

/** Scores each category by its terms on the page, by the layout, and by the items found so far. */
export function classifyPage(
  page: Page,
  { eventCount = 0, taskCount = 0 } = {},
): Topic {
  if (page.isChat) return 'chat';
  const { blocks, buttons, bodySize } = page;
  const text = [...blocks, ...buttons].map(block => block.text).join('\n');
  const headings = blocks
    .filter((block, index) => index === 0 || block.size > 1.3 * bodySize)
    .map(block => block.text)
    .join('\n');
  const amountCount = blocks.filter(block => AMOUNT.test(block.text)).length;
  const bonuses: Partial<Record<Category, number>> = {
    travel: eventCount > 0 ? 0.5 : 0,
    receipt: amountCount > 0 ? 0 : -2,
    shopping: amountCount > 0 ? 1 : -1,
    event: eventCount > 0 ? 1 + Math.min(eventCount, 3) : -1,
    reminder: Math.min(1.5 * taskCount, eventCount > 0 ? 1 : 5),
    note:
      blocks.some(block => countWords(block.text) >= MIN_PARAGRAPH_WORDS) &&
      eventCount + taskCount === 0
        ? 2
        : 0,
    other: /\d°/.test(text) ? 1 : 0,
  };
  const best = maxBy(
    CATEGORY_TERMS.map(([category, terms]) => ({
      category,
      score:
        terms.countIn(text) +
        terms.countIn(headings) +
        (bonuses[category] ?? 0),
    })),
    ({ score }) => score,
  );
  if (best && best.score >= MIN_SCORE) return best.category;
  if (taskCount > 0) return 'reminder';
  return amountCount > 1 ? 'shopping' : undefined;
}
