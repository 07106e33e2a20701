import type { Time } from '../dates/findDateMentions';
import type { Page, Passage } from '../interpretation/Page';
import { countWords } from '../text';
import {
  ATTENDANCE_CUES,
  CANCELLATION_CUES,
  CHANGE_CUES,
} from '../vocabulary/events';
import { REMINDER_CUES, REQUEST_CUES } from '../vocabulary/tasks';
import { findEventName } from './findEventName';
import { findLocationInText } from './findLocation';
import { canDateEvent, getDay, getTime, isPast, type Plan } from './Plan';

/** In "moved from Monday to Tuesday at 3", only the last day and time hold. */
function readSchedule(passage: Passage, isChange: boolean) {
  if (!canDateEvent(passage)) return {};
  const source = isChange
    ? { ...passage, mentions: passage.mentions.toReversed() }
    : passage;
  return { day: getDay(source), time: getTime(source) };
}

/** "Lunch tomorrow?" is not yet a plan, whereas "the party is on 3 June" is. */
function isFirmPlan(plan: Plan, page: Page): boolean {
  if (plan.day.isRelative) return plan.time !== undefined;
  const isHistorical = !page.isChat && !plan.day.start.startsWith('--');
  return !isPast(plan, page) || (plan.time !== undefined && !isHistorical);
}

/** "See you at 7" only confirms "7pm", and must not replace it. */
const repeatsTime = (time?: Time, planned?: Time) =>
  time &&
  planned &&
  time.precision !== 'exact' &&
  time.start === planned.start % (12 * 60);

/**
 * Finds the events announced in `sentences`, in order, so that a later sentence can complete, move or
 * cancel an earlier plan. `defaultTitle` names an event that the text does not.
 */
export function findProsePlans(
  sentences: Passage[],
  page: Page,
  defaultTitle: string,
): Plan[] {
  const plans: Plan[] = [];
  let lastName: string | undefined;

  for (const sentence of sentences) {
    const { text, undatedText } = sentence;
    const isChange = CHANGE_CUES.anywhere.test(text);
    const isAttendance = ATTENDANCE_CUES.anywhere.test(text);
    const isRequest =
      REQUEST_CUES.anywhere.test(text) || REMINDER_CUES.anywhere.test(text);
    const { day, time } = readSchedule(sentence, isChange);
    const name = findEventName(undatedText);
    const location = findLocationInText(undatedText);
    const namesake =
      name &&
      plans.findLast(({ title }) =>
        title.toLowerCase().includes(name.toLowerCase()),
      );
    const plan = namesake || plans.at(-1);
    const isNewPlan =
      name &&
      day &&
      (!namesake ||
        (!isChange && namesake.day.nearestDate !== day.nearestDate));

    if (CANCELLATION_CUES.anywhere.test(text)) {
      if (plan && (namesake || !name)) plans.splice(plans.indexOf(plan), 1);
    } else if (plan && !isNewPlan) {
      const isTimeAnswer =
        time &&
        !day &&
        (!plan.time || isAttendance || countWords(undatedText) <= 2);
      if ((isChange && (day ?? time)) || isTimeAnswer) {
        plan.day = day ?? plan.day;
        if (!repeatsTime(time, plan.time)) plan.time = time ?? plan.time;
        plan.sources = [...plan.sources.slice(0, 1), sentence];
      }
      if (page.isChat || plan.sources[0]?.block === sentence.block)
        plan.location = isChange
          ? (location ?? plan.location)
          : (plan.location ?? location);
    } else if (
      day &&
      (isAttendance || !isRequest) &&
      (name ?? (time && (isAttendance || isChange)))
    ) {
      plans.push({
        title: name ?? lastName ?? defaultTitle,
        day,
        time,
        location,
        sources: [sentence],
      });
    }
    lastName = name ?? lastName;
  }

  return plans.filter(plan => isFirmPlan(plan, page));
}
