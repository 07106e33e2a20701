import { maxBy } from 'es-toolkit';
import { AMOUNT, TERMS } from '../terms';
import { countWords, joinTexts } from '../text';
import type { Layout } from './analyzeLayout';

const MIN_SCORE = 2;

/** Scores each category by its terms and the items found so far. Returns none on too little evidence. */
export function classifyPage(layout: Layout, eventCount = 0, taskCount = 0) {
  const { blocks, buttons, isChat } = layout;
  if (isChat) return 'chat';
  const text = joinTexts([...blocks, ...buttons]);

  const headings = blocks.filter(
    ({ size }, index) => index === 0 || size > 1.3 * layout.bodySize,
  );
  const amountCount = blocks.filter(block => AMOUNT.test(block.text)).length;
  const hasParagraph = blocks.some(block => countWords(block.text) >= 15);
  // Earlier entries win a tie.
  const bonuses = [
    ['travel', eventCount > 0 ? 0.5 : 0],
    ['receipt', amountCount > 0 ? 0 : -2],
    ['shopping', amountCount > 0 ? 1 : -1],
    ['event', eventCount > 0 ? 1 + Math.min(eventCount, 3) : -1],
    ['reminder', Math.min(1.5 * taskCount, eventCount > 0 ? 1 : 5)],
    ['note', hasParagraph && eventCount + taskCount === 0 ? 2 : 0],
    ['other', 0],
  ] as const;
  const scores = bonuses.map(([category, bonus]) => {
    const { countDistinct } = TERMS[category];
    const score = countDistinct(text) + countDistinct(joinTexts(headings));
    return { category, score: score + bonus };
  });
  const best = maxBy(scores, ({ score }) => score);
  if (best && best.score >= MIN_SCORE) return best.category;
  if (taskCount > 0) return 'reminder';
  return amountCount > 1 ? 'shopping' : undefined;
}
