import { uniqBy, upperFirst } from 'es-toolkit';
import type { EngineEvent, EngineTask } from '../../engineOutput';
import { formatSchedule } from '../dates/formatSchedule';
import { resolvePastDate } from '../dates/readDates';
import type { Page } from '../page/createPage';
import { type Passage, splitPassages } from '../page/Passage';
import { hasTerm, TERMS } from '../terms';
import { joinTexts, trimCutoff, trimPunctuation } from '../text';
import type { ListItem } from './findListItems';
import { getWording, readAction } from './readAction';

/** Elsewhere, an imperative without a deadline is an advertisement, a setting or a step of a recipe. */
const INSTRUCTION_TOPICS = ['event', 'travel', 'reminder', 'chat'];

/** Creates a task that is due at the first day and time in `sources`. */
function createTask(action: string, sources: Passage[], page: Page) {
  const sourceText = joinTexts(sources);
  const day = sources.find(source => source.day)?.day;
  if (day && hasTerm(sourceText, 'overdue'))
    day.start = resolvePastDate(day, page.dateContext.referenceDate);
  const time = sources.find(source => source.time)?.time;
  const schedule = day && formatSchedule({ day, time }, sourceText, page);
  const { start = null, weekday = null, dateAmbiguities = [] } = schedule ?? {};
  const wording = trimPunctuation(action.replace(TERMS.politeEnding.atEnd, ''));
  const text = upperFirst(trimCutoff(wording));
  return { text, due: start, weekday, dateAmbiguities, sourceText };
}

/** Collects the tasks of a page from its `listItems`, its other `passages` and its buttons. */
export function findTasks(
  listItems: ListItem[],
  passages: Passage[],
  page: Page,
  events: EngineEvent[],
): EngineTask[] {
  const tasks = listItems.map(item =>
    createTask(getWording(item[0]), item, page),
  );
  const topic = events.length > 0 ? 'event' : (page.topic ?? 'other');
  const eventText = events.map(({ sourceText }) => sourceText).join();
  for (const passage of passages) {
    const isActionable =
      INSTRUCTION_TOPICS.includes(topic) && !eventText.includes(passage.text);
    const action = readAction(passage, page, isActionable);
    if (!action) continue;
    const task = createTask(action, [passage], page);
    if (/\b(?:by|before) then\b/.test(action))
      task.due ??= events[0]?.start.replace(/T.*/, '') ?? null;
    tasks.push(task);
  }
  for (const button of page.buttons)
    if (TERMS.taskButton.exactly.test(button.text))
      tasks.push(
        createTask(button.text, splitPassages(button, page.dateContext), page),
      );
  // A detail page states its task in one place and the due date in another.
  const datedTexts = tasks.map(({ text, due }) => due && text);
  const merged = tasks.filter(
    task => task.due ?? !datedTexts.includes(task.text),
  );
  return uniqBy(merged, ({ text, due }) => `${due} ${text}`);
}
