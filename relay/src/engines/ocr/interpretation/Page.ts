import type { DateConventions } from '../dates/dateConventions';
import { type DateMention, findDateMentions } from '../dates/findDateMentions';
import type { Layout } from '../layout/analyzeLayout';
import type { Block } from '../layout/Block';
import { countWords, splitSentences, trimPhrase } from '../text';
import { FIELD_LABELS } from '../vocabulary/interface';

/** One sentence of a block, or the whole of a block that has only one. */
export interface Passage {
  text: string;
  block: Block;
  mentions: DateMention[];
  /** `text` with a `·` in place of each date and time. */
  undatedText: string;
}

/** A screenshot's content, ready to be interpreted. */
export interface Page extends Layout {
  passages: Passage[];
  /** The contact or group that heads a chat. */
  chatName?: string;
  captureDate: string;
  /** Minutes after midnight. */
  captureTime: number;
  conventions: DateConventions;
}

export const isDateOnly = ({ mentions, undatedText }: Passage) =>
  mentions.length > 0 && countWords(trimPhrase(undatedText)) === 0;

/** Tests for a date at the end of a row that starts with a name, as in a list of messages. */
export const isTimestampField = ({ block: { field }, mentions }: Passage) =>
  field !== undefined &&
  !FIELD_LABELS.anywhere.test(field.label) &&
  mentions.some(
    ({ text, day, time }) => text === field.value && !(day && time),
  );

export function splitPassages(
  block: Block,
  referenceDate: string,
  conventions: DateConventions,
): Passage[] {
  return (block.field ? [block.text] : splitSentences(block.text)).map(text => {
    const mentions = findDateMentions(text, referenceDate, conventions);
    const undatedText = mentions
      .reduce((result, mention) => result.replace(mention.text, ' · '), text)
      .replace(/ +/g, ' ');
    return { text, block, mentions, undatedText };
  });
}
