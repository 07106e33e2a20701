import { compact } from 'es-toolkit';
import type { DateContext } from '../dates/dateConventions';
import { readDates } from '../dates/readDates';
import { compilePattern, hasTerm, TERMS } from '../terms';
import { countWords, SENTENCE_BREAK, trimPhrase } from '../text';
import type { Block } from './Block';

/** One sentence with its dates, the `phrases` between them, and the position and style of its block. */
export type Passage = ReturnType<typeof splitPassages>[number];

const DEADLINE = compilePattern`${TERMS.deadline}|${TERMS.deadlinePreposition} ·`;

export const splitPassages = (block: Block, context: DateContext) =>
  (block.label ? [block.text] : block.text.split(SENTENCE_BREAK)).map(text => {
    const dates = readDates(text, context);
    const phrases = compact(dates.undatedText.split('·').map(trimPhrase));
    const isDated = Boolean(dates.day ?? dates.time);
    const isDateOnly = isDated && !phrases.some(countWords);
    const hasDeadline = isDated && DEADLINE.test(dates.undatedText);
    const canDateEvent = !hasDeadline && !hasTerm(text, 'record');
    const flags = { isDated, isDateOnly, hasDeadline, canDateEvent };
    return { ...block, ...dates, ...flags, text, phrases };
  });
