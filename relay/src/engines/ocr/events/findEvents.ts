import { partition, uniqBy } from 'es-toolkit';
import type { EngineEvent } from '../../engineOutput';
import { formatSchedule } from '../dates/formatSchedule';
import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { compilePattern, TERMS } from '../terms';
import { formatHeading, isSentence, joinTexts, trimPhrase } from '../text';
import { findLayoutPlans } from './findLayoutPlans';
import { findPageLocation } from './findLocation';
import { findProsePlans } from './findProsePlans';
import type { Plan } from './Plan';

/** The words around a name in "Haircut booked" or "Reminder: Haircut". */
const STATUS = compilePattern`^.*${TERMS.bookingStatus} ?:|${TERMS.bookingStatus}$`;

/** Completes the only plan of `page`, which is what its heading or its chat is about. */
function completePlan(plan: Plan, page: Page, isProse: boolean): void {
  const { chatName = '', dateContext } = page;
  const { name = '' } = plan;
  if (page.isChat) {
    const hasPartner = /\p{L}/u.test(chatName) && dateContext.language === 'en';
    if (hasPartner && !name.includes(' '))
      plan.name = `${name || 'Meeting'} with ${chatName}`;
    return;
  }
  const title = trimPhrase(page.heading.replace(STATUS, ''));
  const isBetter = isProse
    ? title.toLowerCase().startsWith(name.toLowerCase())
    : title && !name.startsWith(`${title} to `);
  if (isBetter && !TERMS.genericHeading.exactly.test(title)) plan.name = title;
  if (!isProse || !plan.location)
    plan.location = findPageLocation(page, plan.name ?? '') ?? plan.location;
}

const isRestatement = ({ day, time }: Plan, other: Plan) =>
  day.date === other.day.date && (!time || time.start === other.time?.start);

export function findEvents(passages: Passage[], page: Page): EngineEvent[] {
  const isProse = (line: Passage) =>
    page.isChat || isSentence(line.undatedText);
  const [sentences, fragments] = partition(passages, isProse);
  const layoutPlans = findLayoutPlans(fragments, page);
  const prosePlans = findProsePlans(sentences, page).filter(
    plan => !layoutPlans.some(other => isRestatement(plan, other)),
  );
  const plans = [...layoutPlans, ...prosePlans];
  const events = plans.map(plan => {
    if (plans.length === 1) completePlan(plan, page, prosePlans.length === 1);
    const title = formatHeading(plan.name || page.heading || 'Event');
    const location = plan.location ? formatHeading(plan.location) : null;
    const sourceText = joinTexts(plan.sources);
    const schedule = formatSchedule(plan, `${title} ${sourceText}`, page);
    return { title, location, sourceText, ...schedule };
  });
  return uniqBy(events, ({ title, start }) => `${start} ${title}`);
}
