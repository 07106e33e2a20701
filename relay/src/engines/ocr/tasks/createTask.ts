import { upperFirst } from 'es-toolkit';
import type { EngineTask } from '../../engineOutput';
import { pinYear } from '../dates/findDateMentions';
import { formatSchedule } from '../dates/formatSchedule';
import type { Page, Passage } from '../interpretation/Page';
import { SOURCE_SEPARATOR, trimPhrase, trimPunctuation } from '../text';
import { OVERDUE_CUES } from '../vocabulary/tasks';

/** Creates a task that is due at the first day and time in `sources`. */
export function createTask(
  text: string,
  sources: Pick<Passage, 'text' | 'mentions'>[],
  { conventions }: Page,
): EngineTask {
  const sourceText = sources.map(source => source.text).join(SOURCE_SEPARATOR);
  const mentions = sources.flatMap(source =>
    OVERDUE_CUES.anywhere.test(source.text)
      ? source.mentions.map(pinYear)
      : source.mentions,
  );
  const day = mentions.find(mention => mention.day)?.day;
  const time = mentions.find(mention => mention.time)?.time;
  const schedule =
    day && formatSchedule(day, time, { ...conventions, text: sourceText });
  return {
    text: upperFirst(text),
    due: schedule?.start ?? null,
    weekday: schedule?.weekday ?? null,
    dateAmbiguities: schedule?.dateAmbiguities ?? [],
    sourceText,
  };
}

/** Returns the words of `passage` without its due date. A time without a day stays, as it sets none. */
export const getTaskWording = ({ text, undatedText, mentions }: Passage) =>
  mentions.some(({ day }) => day)
    ? undatedText.split('·').map(trimPhrase).filter(Boolean).join(' ')
    : trimPunctuation(text);
