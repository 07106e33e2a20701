import { foldText } from '@snapsprig/contract';
import { difference, uniqBy } from 'es-toolkit';
import type { EngineOutput } from '../../engineOutput';
import { findEvents } from '../events/findEvents';
import { createTask, getTaskWording } from '../tasks/createTask';
import { findListItems } from '../tasks/findListItems';
import { findProseTasks } from '../tasks/findProseTasks';
import { SOURCE_SEPARATOR, splitSentences, trimPunctuation } from '../text';
import { AMOUNT } from '../vocabulary/facts';
import { TASK_BUTTONS } from '../vocabulary/tasks';
import { chooseTitle } from './chooseTitle';
import { classifyPage } from './classifyPage';
import { findHeading } from './findHeading';
import { findKeyPoints, listKeywords } from './findKeyPoints';
import type { Page } from './Page';
import { writeSummary } from './writeSummary';

const OUTPUT_WITHOUT_TEXT: EngineOutput = {
  title: 'Image without text',
  category: 'other',
  summary: 'There is no readable text in this screenshot.',
  keyPoints: [],
  keywords: [],
  events: [],
  tasks: [],
};

const getComparisonKey = (text: string) => foldText(trimPunctuation(text));

export function interpretPage(page: Page): EngineOutput {
  const keywords = listKeywords(page);
  if (keywords.length === 0) return OUTPUT_WITHOUT_TEXT;

  const topic = classifyPage(page);
  const heading = page.isChat
    ? undefined
    : findHeading(page, topic === 'travel');

  const listItems = findListItems(page, topic);
  const passages = difference(
    page.passages,
    listItems.flatMap(({ item, dates }) => [item, ...dates]),
  );

  const events = findEvents(passages, page, topic, heading);
  const tasks = uniqBy(
    [
      ...listItems.map(({ item, dates, dayHeadings }) =>
        createTask(
          getTaskWording(item),
          [item, ...dates, ...dayHeadings],
          page,
        ),
      ),
      ...findProseTasks(passages, page, { topic, heading, events }),
      ...page.buttons
        .filter(({ text }) => TASK_BUTTONS.exactly.test(text))
        .map(({ text }) => createTask(text, [{ text, mentions: [] }], page)),
    ],
    ({ text }) => text,
  );

  const title = chooseTitle(
    page,
    heading,
    events,
    listItems.map(({ item }) => item.text),
  );
  const category =
    topic === 'travel'
      ? topic
      : (classifyPage(page, {
          eventCount: events.length,
          taskCount: tasks.length,
        }) ?? 'other');
  const summary = writeSummary(page, { title, category, events, tasks });
  const shownTexts = [
    title,
    ...splitSentences(summary),
    ...events.map(event => event.title),
    ...[...events, ...tasks].flatMap(
      ({ sourceText }) => sourceText?.split(SOURCE_SEPARATOR) ?? [],
    ),
  ].map(getComparisonKey);
  const otherPassages = passages.filter(
    ({ text, block }) =>
      (block.field && AMOUNT.test(text)) ||
      !shownTexts.includes(getComparisonKey(text)),
  );
  return {
    title,
    category,
    summary,
    keyPoints: findKeyPoints(otherPassages, page),
    keywords,
    events,
    tasks,
  };
}
