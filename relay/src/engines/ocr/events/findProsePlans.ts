import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { hasTerm } from '../terms';
import { findEventName } from './findEventName';
import { findLocationInText } from './findLocation';
import type { Plan } from './Plan';

/** Applies a sentence that moves `plan` or answers with its time. */
function reschedulePlan(plan: Plan, sentence: Passage): void {
  const { text, day, time, phrases } = sentence;
  // A capitalized word beside a time is a sender's name.
  const isBareTime = /^\P{Lu}{0,12}$/u.test(phrases.join(' '));
  const isAnswer = !plan.time || isBareTime || hasTerm(text, 'attendance');
  if (!hasTerm(text, 'change') && (day || !isAnswer)) return;
  // "See you at 7" only confirms "7pm", and must not replace it.
  const isRepeated = plan.time && time?.start === plan.time.start % (12 * 60);
  if (time && (!isRepeated || time.precision === 'exact')) plan.time = time;
  plan.day = day ?? plan.day;
  plan.sources.splice(1, 1, sentence);
}

function announcesPlan({ text, time, isDateOnly }: Passage, name?: string) {
  const isProposal = isDateOnly && text.endsWith('?');
  if (isProposal || hasTerm(text, 'attendance')) return name ?? time;
  if (hasTerm(text, 'request', 'reminderCue')) return false;
  return name ?? (time && hasTerm(text, 'change'));
}

/** Reads `sentences` in order, so that a later one can complete, move or cancel an earlier plan. */
export function findProsePlans(sentences: Passage[], page: Page): Plan[] {
  const plans: Plan[] = [];
  let lastName: string | undefined;
  for (const sentence of sentences) {
    const { day, time } = sentence.canDateEvent ? sentence : {};
    const isChange = hasTerm(sentence.text, 'change');
    const name = findEventName(sentence.undatedText);
    const location = findLocationInText(sentence.undatedText);
    // A sentence without a name refers to the latest plan.
    const referent = plans.findLast(other =>
      (other.name ?? '').toLowerCase().includes(name?.toLowerCase() ?? ''),
    );
    const plan = referent ?? (day ? undefined : plans.at(-1));
    const isOtherDay = name && day && !isChange && day.date !== plan?.day.date;
    lastName = name ?? lastName;

    if (hasTerm(sentence.text, 'cancellation')) {
      if (referent) plans.splice(plans.indexOf(referent), 1);
    } else if (plan && !isOtherDay) {
      if (day ?? time) reschedulePlan(plan, sentence);
      if (page.isChat || plan.sources[0]?.top === sentence.top)
        plan.location = (isChange && location) || (plan.location ?? location);
    } else if (day && announcesPlan(sentence, name)) {
      plans.push({ name: lastName, day, time, location, sources: [sentence] });
    }
  }
  // "Lunch tomorrow?" is not yet a plan, and a past date with its year is history.
  return plans.filter(({ day, time }) => {
    const isUpcoming = day.date >= page.dateContext.referenceDate;
    if (!time) return isUpcoming && !day.isRelative;
    return isUpcoming || page.isChat || day.start.startsWith('--');
  });
}
