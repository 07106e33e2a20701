import { maxBy, partition } from 'es-toolkit';
import type { DateContext } from '../dates/dateConventions';
import { resolvePastDate } from '../dates/readDates';
import { getWidth } from '../geometry';
import { TERMS } from '../terms';
import type { Layout } from './analyzeLayout';
import { splitPassages } from './Passage';

/** Separates a chat's name from its messages. A date between them is the reference date of later ones. */
export function readChat(layout: Layout, context: DateContext) {
  const { blocks, bounds, bodySize } = layout;
  const [titleBar, conversation] = partition(
    blocks.filter(({ text }) => !TERMS.chatStatus.exactly.test(text)),
    ({ top, panel }) =>
      top < bounds.bottom / 8 && getWidth(panel) > 0.85 * bounds.right,
  );
  let { referenceDate } = context;
  const passages = conversation.flatMap(block => {
    // Small text is a sender's name, a delivery status or a timestamp.
    if (
      block.size < 0.9 * bodySize &&
      /^[\p{Lu}\d]\S*( \S+){0,5}(?<![?!])$/u.test(block.text)
    ) {
      const [{ day, isDateOnly } = {}] = splitPassages(block, context);
      if (day && isDateOnly)
        referenceDate = resolvePastDate(day, context.referenceDate);
      return [];
    }
    const sentences = splitPassages(block, { ...context, referenceDate });
    // The relay would count the year of an older message's date from the capture.
    for (const { day } of sentences)
      if (day && referenceDate !== context.referenceDate) day.start = day.date;
    return sentences;
  });
  const names = titleBar.filter(({ text }) => /[\p{L}\d]{2}/u.test(text));
  return { chatName: maxBy(names, name => name.prominence)?.text, passages };
}
