import type { Category } from '@snapsprig/contract';
import { partition, uniqBy } from 'es-toolkit';
import type { EngineEvent } from '../../engineOutput';
import { formatSchedule } from '../dates/formatSchedule';
import type { Page, Passage } from '../interpretation/Page';
import { isSentence } from '../text';
import { findLayoutPlans } from './findLayoutPlans';
import { findPageLocation } from './findLocation';
import { findProsePlans } from './findProsePlans';

/** Finds the events among `passages`. `topic` is the category that the page's words suggest. */
export function findEvents(
  passages: Passage[],
  page: Page,
  topic: Category,
  heading?: string,
): EngineEvent[] {
  const [sentences, fragments] = partition(
    passages,
    ({ undatedText }) => page.isChat || isSentence(undatedText),
  );
  const layoutPlans = findLayoutPlans(fragments, page, topic, heading);
  const defaultTitle = page.chatName
    ? `Meet ${page.chatName}`
    : (heading ?? 'Event');
  const prosePlans = findProsePlans(sentences, page, defaultTitle)
    .filter(({ day, time }) =>
      layoutPlans.every(
        other =>
          other.day.nearestDate !== day.nearestDate ||
          (time && other.time?.start !== time.start),
      ),
    )
    .map((plan, _, { length }) =>
      length > 1 || page.isChat
        ? plan
        : {
            ...plan,
            location: plan.location ?? findPageLocation(page, plan.title),
          },
    );

  const events = [...layoutPlans, ...prosePlans].map(
    ({ title, day, time, location, sources }) => {
      const sourceText = sources.map(({ text }) => text).join(' … ');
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
  return uniqBy(events, ({ title, start }) => `${start} ${title}`);
}
