import { takeWhile } from 'es-toolkit';
import { getGapY } from '../geometry';
import { classifyPage, type Topic } from '../interpretation/classifyPage';
import { isDateOnly, type Page, type Passage } from '../interpretation/Page';
import { getProminence } from '../layout/Block';
import { countWords, isSentence } from '../text';
import {
  COMPLETED_HEADINGS,
  TASK_LIST_HEADINGS,
  TASK_VERBS,
} from '../vocabulary/tasks';

export interface ListItem {
  item: Passage;
  /** The dates under or beside the item. */
  dates: Passage[];
  /** The day that heads the item's section, if there is one. */
  dayHeadings: Passage[];
}

const TASK_LIST_TOPICS: Topic[] = ['reminder', 'note', 'event', 'travel'];

const findCheckboxItems = (passages: Passage[]) =>
  passages.filter(
    ({ block: { marker } }, index) =>
      marker?.isEmptyCheckbox &&
      passages.findIndex(({ block }) => block.marker === marker) === index,
  );

/** Finds the aligned lines of one style under a heading such as "To do". */
function findHeadedItems(passages: Passage[]): Passage[] {
  const headingIndex = passages.findIndex(({ text }) =>
    TASK_LIST_HEADINGS.exactly.test(text),
  );
  const following = passages.slice(headingIndex + 1);
  const first = following.find(({ text }) => countWords(text) > 1)?.block;
  if (headingIndex < 0 || !first) return [];
  const getRelativeProminence = ({ block }: Passage) =>
    getProminence(block) / getProminence(first);
  return takeWhile(
    following,
    passage =>
      passage.block.top < first.top || getRelativeProminence(passage) < 1.12,
  ).filter(
    passage =>
      Math.abs(passage.block.left - first.left) < first.size &&
      Math.abs(getRelativeProminence(passage) - 1) < 0.1,
  );
}

/** Finds the lines of a note that consists mostly of short instructions. */
function findImperativeItems(passages: Passage[]): Passage[] {
  const items = passages.filter(
    ({ text }) =>
      TASK_VERBS.atStart.test(text) &&
      countWords(text) > 1 &&
      !isSentence(text),
  );
  return items.length >= Math.max(3, passages.length / 2) ? items : [];
}

/** The empty circles of a checkout or a settings page are radio buttons, and a lone box is a consent. */
function isTaskList(page: Page, topic: Topic, taskCount: number): boolean {
  if (topic === 'other' || (taskCount === 1 && topic !== 'reminder'))
    return false;
  return TASK_LIST_TOPICS.includes(classifyPage(page, { taskCount }));
}

/** Finds the open items of a checklist or a task list. */
export function findListItems(page: Page, topic: Topic): ListItem[] {
  const { passages } = page;
  const firstCheckboxTop =
    passages.find(({ block }) => block.marker?.isEmptyCheckbox)?.block.top ?? 0;
  const open = takeWhile(
    passages,
    ({ text, block }) =>
      block.top < firstCheckboxTop || !COMPLETED_HEADINGS.exactly.test(text),
  );
  const worded = open.filter(
    passage => countWords(passage.text) > 0 && !isDateOnly(passage),
  );
  const items =
    [
      findCheckboxItems(worded),
      findHeadedItems(worded),
      findImperativeItems(worded),
    ].find(({ length }) => length > 0) ?? [];
  if (!isTaskList(page, topic, items.length)) return [];

  const dates = open.filter(
    passage => passage.mentions.length > 0 && !items.includes(passage),
  );

  return items.map(item => {
    const { block } = item;
    const ownDates = dates.filter(
      date =>
        date.block.bottom > block.top &&
        date.block.left > block.left - block.size &&
        getGapY(date.block, block) < 1.6 * block.size,
    );
    const heading = open.findLast(
      other =>
        other.block.bottom < block.top &&
        other.block.left < block.left - block.size,
    );
    const isDayHeading =
      heading &&
      isDateOnly(heading) &&
      !heading.mentions.some(({ time }) => time);
    return {
      item,
      dates: ownDates,
      dayHeadings: isDayHeading ? [heading] : [],
    };
  });
}
