import { takeWhile } from 'es-toolkit';
import { getGapY } from '../geometry';
import { isDateOnly, type Page, type Passage } from '../interpretation/Page';
import { getProminence } from '../layout/Block';
import { countWords } from '../text';
import { COMPLETED_HEADINGS, TASK_LIST_HEADINGS } from '../vocabulary/tasks';

interface ListItem {
  item: Passage;
  /** The dates under or beside the item. */
  dates: Passage[];
  /** The day that heads the item's section, if there is one. */
  dayHeadings: Passage[];
}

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

/** Finds the open items of a checklist or a task list. */
export function findListItems({ passages }: Page): ListItem[] {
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
  const checkboxItems = findCheckboxItems(worded);
  const items =
    checkboxItems.length > 0 ? checkboxItems : findHeadedItems(worded);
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
    const dayHeading = dates.findLast(
      date =>
        isDateOnly(date) &&
        date.block.bottom < block.top &&
        date.block.left < block.left - block.size,
    );
    return {
      item,
      dates: ownDates,
      dayHeadings:
        dayHeading && !dayHeading.mentions[0]?.time ? [dayHeading] : [],
    };
  });
}
