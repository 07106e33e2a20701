import { groupBy, partition } from 'es-toolkit';
import type { EngineEvent } from '../../engineOutput';
import { formatSchedule } from '../dates/formatSchedule';
import type { Topic } from '../interpretation/classifyPage';
import type { Page, Passage } from '../interpretation/Page';
import { countWords, isSentence, SOURCE_SEPARATOR } from '../text';
import { removeBookingStatus } from './findEventName';
import { findLayoutPlans } from './findLayoutPlans';
import { findPageLocation } from './findLocation';
import { findProsePlans } from './findProsePlans';
import type { Plan } from './Plan';

/** Completes the only plan of a page with what the rest of the page says. */
function completePlan(plan: Plan, page: Page, heading?: string): Plan {
  if (page.isChat) {
    const isBare =
      countWords(page.chatName ?? '') > 0 &&
      countWords(plan.title) === 1 &&
      page.conventions.language === 'en';
    return isBare
      ? { ...plan, title: `${plan.title} with ${page.chatName}` }
      : plan;
  }
  const title = heading?.startsWith(plan.title)
    ? removeBookingStatus(heading)
    : plan.title;
  return {
    ...plan,
    title,
    location: plan.location ?? findPageLocation(page, title),
  };
}

/** Finds the events among `passages`. `topic` is the category that the page's words suggest. */
export function findEvents(
  passages: Passage[],
  page: Page,
  topic: Topic,
  heading?: string,
): EngineEvent[] {
  const [sentences, fragments] = partition(
    passages,
    ({ undatedText }) => page.isChat || isSentence(undatedText),
  );
  const layoutPlans = findLayoutPlans(fragments, page, topic, heading);
  const defaultTitle = page.chatName
    ? `Meet ${page.chatName}`
    : removeBookingStatus(heading ?? 'Event');
  const prosePlans = findProsePlans(sentences, page, defaultTitle)
    .filter(({ day, time }) =>
      layoutPlans.every(
        other =>
          other.day.nearestDate !== day.nearestDate ||
          (time && other.time?.start !== time.start),
      ),
    )
    .map((plan, _, { length }) =>
      length === 1 ? completePlan(plan, page, heading) : plan,
    );

  const events = [...layoutPlans, ...prosePlans].map(
    ({ title, day, time, location, sources }) => {
      const sourceText = sources.map(({ text }) => text).join(SOURCE_SEPARATOR);
      // People write "7:30" for the evening even where timetables use the 24-hour clock.
      const isInformal = page.isChat && (time?.start ?? 0) < 8 * 60;
      const uses24HourClock = page.conventions.uses24HourClock && !isInformal;
      return {
        title,
        location: location ?? null,
        sourceText,
        ...formatSchedule(day, time, {
          text: `${title} ${sourceText}`,
          uses24HourClock,
        }),
      };
    },
  );
  return Object.values(
    groupBy(events, ({ title, start }) => `${start} ${title}`),
  ).flatMap(
    duplicates => duplicates.find(({ end }) => end) ?? duplicates.slice(0, 1),
  );
}
