import { foldText } from '@snapsprig/contract';
import { difference } from 'es-toolkit';
import type { EngineOutput } from '../../engineOutput';
import { findEvents } from '../events/findEvents';
import { findListItems } from '../tasks/findListItems';
import { findTasks } from '../tasks/findTasks';
import { SOURCE_SEPARATOR, splitSentences, trimPunctuation } from '../text';
import { AMOUNT } from '../vocabulary/facts';
import { chooseTitle } from './chooseTitle';
import { classifyPage } from './classifyPage';
import { findHeading } from './findHeading';
import { findKeyPoints, listKeywords } from './findKeyPoints';
import type { Page, Passage } from './Page';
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

/** Removes the passages that the output already shows. A price or a time stays, to be copied. */
function removeDescribed(
  passages: Passage[],
  {
    title,
    summary,
    events,
    tasks,
  }: Pick<EngineOutput, 'title' | 'summary' | 'events' | 'tasks'>,
): Passage[] {
  const getKey = (text: string) => foldText(trimPunctuation(text));
  const itemKeys = [
    title,
    ...events.map(event => event.title),
    ...[...events, ...tasks].flatMap(
      ({ sourceText }) => sourceText?.split(SOURCE_SEPARATOR) ?? [],
    ),
  ].map(getKey);
  const summaryKeys = splitSentences(summary).map(getKey);
  return passages.filter(({ text, mentions }) => {
    const isFigure = AMOUNT.test(text) || mentions.some(({ time }) => time);
    return (
      !itemKeys.includes(getKey(text)) &&
      (isFigure || !summaryKeys.includes(getKey(text)))
    );
  });
}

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
  const tasks = findTasks(listItems, passages, page, {
    topic,
    heading,
    events,
  });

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
  const described = { title, summary, events, tasks };
  return {
    ...described,
    category,
    keyPoints: findKeyPoints(removeDescribed(passages, described), page),
    keywords,
  };
}
