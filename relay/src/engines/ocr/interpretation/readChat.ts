import { maxBy, partition } from 'es-toolkit';
import { addDays, listOccurrences } from '../../../dates/calendar';
import type { DateConventions } from '../dates/dateConventions';
import { type Day, pinYear } from '../dates/findDateMentions';
import { getWidth } from '../geometry';
import type { Layout } from '../layout/analyzeLayout';
import { type Block, findBlockBelow, getProminence } from '../layout/Block';
import { countWords, trimPhrase } from '../text';
import { CHAT_STATUSES } from '../vocabulary/interface';
import { isDateOnly, type Passage, splitPassages } from './Page';

/** The share of the image's height that the status bar and the title bar take. */
const TITLE_BAR_HEIGHT = 0.125;

/** Returns the latest date that `day` can mean, since no message is from the future. */
function resolveSentDate(
  { nearestDate, isRelative }: Day,
  captureDate: string,
): string {
  if (nearestDate <= captureDate) return nearestDate;
  return isRelative
    ? addDays(nearestDate, -7)
    : (listOccurrences(nearestDate.slice(5), captureDate).past[0] ??
        captureDate);
}

const isSenderName = (block: Block, blocks: Block[]) =>
  /^(?:\p{Lu}[\p{L}.'-]* ?){1,3}(?:\d.*)?$/u.test(block.text) &&
  countWords(findBlockBelow(block, blocks)?.text ?? '') > 1;

/** Returns the messages alone. A date between them is the reference date of those that follow. */
function readMessages(
  blocks: Block[],
  captureDate: string,
  conventions: DateConventions,
): Passage[] {
  let sentDate = captureDate;
  return blocks.flatMap(block => {
    const [passage] = splitPassages(block, captureDate, conventions);
    const isSmall =
      !/[?!]$/.test(block.text) &&
      blocks.some(
        other => countWords(other.text) > 3 && block.size < 0.9 * other.size,
      );
    if (passage && isDateOnly(passage) && isSmall) {
      const day = passage.mentions[0]?.day;
      if (day) sentDate = resolveSentDate(day, captureDate);
      return [];
    }
    const isMetadata =
      isSenderName(block, blocks) ||
      CHAT_STATUSES.exactly.test(trimPhrase(passage?.undatedText ?? '')) ||
      (isSmall && /^\d\S* ?\S{0,3}$/.test(block.text));
    if (isMetadata) return [];
    const passages = splitPassages(block, sentDate, conventions);
    return sentDate === captureDate
      ? passages
      : passages.map(message => ({
          ...message,
          mentions: message.mentions.map(pinYear),
        }));
  });
}

/** Separates the name of a chat from its messages. */
export function readChat(
  { blocks, bounds }: Layout,
  captureDate: string,
  conventions: DateConventions,
) {
  const [titleBar, conversation] = partition(
    blocks,
    ({ top, panel }) =>
      top < TITLE_BAR_HEIGHT * bounds.bottom &&
      getWidth(panel) > 0.85 * getWidth(bounds),
  );
  const names = titleBar.filter(
    ({ text }) =>
      /[\p{L}\d]{2}/u.test(text) &&
      countWords(text) <= 5 &&
      !CHAT_STATUSES.exactly.test(text),
  );
  return {
    chatName: maxBy(names, getProminence)?.text,
    passages: readMessages(conversation, captureDate, conventions),
  };
}
