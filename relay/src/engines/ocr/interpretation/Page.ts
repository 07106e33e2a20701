import { maxBy } from 'es-toolkit';
import { addDays } from '../../../dates/calendar';
import {
  type DateConventions,
  detectDateConventions,
} from '../dates/dateConventions';
import {
  type DateMention,
  findDateMentions,
  pinYear,
} from '../dates/findDateMentions';
import type { Language } from '../language';
import type { Layout } from '../layout/analyzeLayout';
import { type Block, findBlockBelow, getProminence } from '../layout/Block';
import { countWords, splitSentences, trimPhrase } from '../text';
import { CHAT_STATUSES, FIELD_LABELS } from '../vocabulary/interface';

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

/** The share of the image's height that the status bar and the title bar take. */
const TITLE_BAR_HEIGHT = 0.125;

export const isDateOnly = ({ mentions, undatedText }: Passage) =>
  mentions.length > 0 && countWords(trimPhrase(undatedText)) === 0;

/** Tests for a date at the end of a row that starts with a name, as in a list of messages. */
export const isTimestampField = ({ block: { field }, mentions }: Passage) =>
  field !== undefined &&
  !FIELD_LABELS.anywhere.test(field.label) &&
  mentions.some(
    ({ text, day, time }) => text === field.value && !(day && time),
  );

function splitPassages(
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
      const date = passage.mentions[0]?.day?.nearestDate ?? sentDate;
      // A bare weekday was read as the coming one, but a message is from the past.
      sentDate =
        date > captureDate
          ? addDays(date, date > addDays(captureDate, 7) ? -365 : -7)
          : date;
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

export function createPage(
  layout: Layout,
  language: Language,
  capturedAt: string,
  locale: string,
): Page {
  const { blocks, bounds } = layout;
  const captureDate = capturedAt.slice(0, 10);
  const captureTime =
    60 * Number(capturedAt.slice(11, 13)) + Number(capturedAt.slice(14, 16));
  const conventions = detectDateConventions(
    blocks.map(({ text }) => text).join('\n'),
    language,
    locale,
  );
  const page = { ...layout, captureDate, captureTime, conventions };
  if (!layout.isChat)
    return {
      ...page,
      passages: blocks.flatMap(block =>
        splitPassages(block, captureDate, conventions),
      ),
    };

  const header = blocks.filter(
    ({ top, panel }) =>
      top < TITLE_BAR_HEIGHT * bounds.bottom &&
      panel.right - panel.left > 0.85 * bounds.right,
  );
  return {
    ...page,
    chatName: maxBy(
      header.filter(
        ({ text }) =>
          /[\p{L}\d]{2}/u.test(text) &&
          countWords(text) <= 5 &&
          !CHAT_STATUSES.exactly.test(text),
      ),
      getProminence,
    )?.text,
    passages: readMessages(
      blocks.filter(block => !header.includes(block)),
      captureDate,
      conventions,
    ),
  };
}
