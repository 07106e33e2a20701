import { dropWhile, takeWhile } from 'es-toolkit';
import { getGapY } from '../geometry';
import { classifyPage } from '../page/classifyPage';
import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { TERMS } from '../terms';
import { countWords, isSentence } from '../text';

/** An open item, followed by the dates beside it, under it and over its section. */
export type ListItem = [Passage, ...Passage[]];

const isHeading = ({ text }: Passage) => TERMS.taskHeading.exactly.test(text);
const isErrand = ({ text }: Passage) =>
  TERMS.taskVerb.atStart.test(text) && !isSentence(text);

/** Finds unchecked lines, aligned lines of one style under "To do", or a note of short instructions. */
function findItems(lines: Passage[]): Passage[] {
  const unchecked = lines.filter(({ marker }) => marker === 'checkbox');
  if (unchecked.length > 0) return unchecked;
  const [, ...section] = dropWhile(lines, line => !isHeading(line));
  const first = section.find(({ text }) => countWords(text) > 1);
  if (first)
    return takeWhile(section, ({ text }) => !TERMS.completed.exactly.test(text))
      .filter(({ left }) => Math.abs(left - first.left) < first.size)
      .filter(line => Math.abs(line.prominence / first.prominence - 1) < 0.1);
  const errands = lines.filter(isErrand);
  return errands.length >= Math.max(3, lines.length / 2) ? errands : [];
}

export function findListItems(page: Page): ListItem[] {
  const { passages, topic } = page;
  const items = findItems(
    passages.filter(line => line.phrases.some(countWords)),
  );
  // The empty circles of a checkout or a settings page are radio buttons, and a lone box is a consent.
  const category = classifyPage(page, 0, items.length);
  if (topic === 'other' || category === 'shopping' || category === 'receipt')
    return [];
  if (items.length === 1 && topic !== 'reminder') return [];

  return items.map(item => {
    const margin = item.left - item.size;
    const dates = passages
      .filter(line => line.isDated && !items.includes(line))
      .filter(date => date.bottom > item.top && date.left > margin)
      .filter(date => getGapY(date, item) < 1.6 * item.size);
    const headings = passages.filter(({ left }) => left < margin);
    const heading = headings.findLast(({ bottom }) => bottom < item.top);
    // The copy leaves the heading free to date events too.
    if (heading?.isDateOnly && !heading.time) dates.push({ ...heading });
    return [item, ...dates];
  });
}
