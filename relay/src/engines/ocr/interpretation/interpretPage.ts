import { difference, uniqBy } from 'es-toolkit';
import type { EngineOutput } from '../../engineOutput';
import { findEvents } from '../events/findEvents';
import { createTask, getTaskWording } from '../tasks/createTask';
import { findListItems } from '../tasks/findListItems';
import { findProseTasks } from '../tasks/findProseTasks';
import { formatHeading, trimPhrase } from '../text';
import { TASK_BUTTONS } from '../vocabulary/tasks';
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

const OPENING_WORD_COUNT = 8;

export function interpretPage(page: Page): EngineOutput {
  const firstBlock = page.blocks.find(({ text }) => /[\p{L}\d]{3}/u.test(text));
  if (!firstBlock) return OUTPUT_WITHOUT_TEXT;

  const topic = classifyPage(page);
  const heading = page.isChat
    ? undefined
    : findHeading(page, topic === 'travel');

  // The empty circles of a checkout or a settings page are radio buttons.
  const candidateItems = findListItems(page);
  const isTaskList = ['reminder', 'note', 'event', 'travel'].includes(
    classifyPage(page, { taskCount: candidateItems.length }),
  );
  const listItems = isTaskList ? candidateItems : [];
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

  const chatTitle = page.chatName && `Chat with ${page.chatName}`;
  const openingWords = trimPhrase(
    firstBlock.text.split(' ', OPENING_WORD_COUNT).join(' '),
  );
  const title =
    heading ??
    events[0]?.title ??
    chatTitle ??
    formatHeading(openingWords || firstBlock.text);
  const category = classifyPage(page, {
    eventCount: events.length,
    taskCount: tasks.length,
  });
  const quotedTexts = [...events, ...tasks].flatMap(
    ({ sourceText }) => sourceText?.split(' … ') ?? [],
  );
  const otherPassages = passages.filter(
    ({ text }) => formatHeading(text) !== title && !quotedTexts.includes(text),
  );
  return {
    title,
    category,
    summary: writeSummary(page, { title, category, events, tasks }),
    keyPoints: findKeyPoints(otherPassages, page),
    keywords: listKeywords(page),
    events,
    tasks,
  };
}
