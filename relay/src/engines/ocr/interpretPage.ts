import { foldText } from '@snapsprig/contract';
import { difference } from 'es-toolkit';
import type { EngineOutput } from '../engineOutput';
import { findKeyPoints, listKeywords } from './description/findKeyPoints';
import { writeSummary } from './description/writeSummary';
import { findEvents } from './events/findEvents';
import { classifyPage } from './page/classifyPage';
import type { Page } from './page/createPage';
import { findListItems } from './tasks/findListItems';
import { findTasks } from './tasks/findTasks';
import { TERMS } from './terms';
import { formatHeading, joinTexts, trimPhrase } from './text';

const DESCRIPTION_WITHOUT_TEXT = {
  title: 'Image without text',
  summary: 'There is no readable text in this screenshot.',
};

/** Returns the heading, unless it is missing, says less than the page's event, or is one item of a list. */
function chooseTitle(page: Page, eventTitles: string[], taskTexts: string[]) {
  const { heading, chatName, blocks, buttons } = page;
  if (eventTitles.length > 1 && eventTitles.includes(heading)) return 'Agenda';
  if (taskTexts.length > 1 && taskTexts.includes(heading)) return 'Task list';
  const [eventTitle] = eventTitles.length === 1 ? eventTitles : [];
  const subject = heading.replace(TERMS.genericHeading.exactly, '');
  if (eventTitle?.startsWith(subject)) return eventTitle;
  if (chatName) return `Chat with ${chatName}`;
  const openingWords = joinTexts([...blocks, ...buttons], ' ').split(' ', 8);
  return heading || formatHeading(trimPhrase(openingWords.join(' ')));
}

export function interpretPage(page: Page): EngineOutput {
  const listItems = findListItems(page);
  const passages = difference(page.passages, listItems.flat());
  const events = findEvents(passages, page);
  const tasks = findTasks(listItems, passages, page, events);
  const eventTitles = events.map(({ title }) => title);
  const taskTexts = tasks.map(({ text }) => text);
  const title = chooseTitle(page, eventTitles, taskTexts);
  const topic = classifyPage(page, events.length, tasks.length) ?? 'other';
  const category = page.topic === 'travel' ? page.topic : topic;
  const findings = { title, category, events, tasks } as const;

  const sources = [...events, ...tasks].map(({ sourceText }) => sourceText);
  const shown = foldText([title, ...eventTitles, ...sources].join('\n'));
  const others = passages.filter(({ text }) => !shown.includes(foldText(text)));
  const keywords = listKeywords(page);
  return {
    ...findings,
    summary: writeSummary(findings, page),
    keyPoints: findKeyPoints(others, page),
    keywords,
    ...(keywords.length === 0 && DESCRIPTION_WITHOUT_TEXT),
  };
}
