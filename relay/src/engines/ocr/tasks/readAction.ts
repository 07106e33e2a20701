import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { compilePattern, hasTerm, TERMS } from '../terms';
import { trimPhrase, trimPunctuation } from '../text';

const { copula, reminderCue, request, taskObject, taskVerb } = TERMS;
/** Captures "send the invoice" in "Can you send the invoice". German puts the verb last. */
const REQUEST = compilePattern`(?:${reminderCue}|${request}(?=,? ${taskVerb}|.* ${taskVerb}(?<=en))),? (.+)`;
/** Captures the words after the verb. */
const INSTRUCTION = compilePattern`^${taskVerb}(?!.*${copula}) ?(.*)`;
const EXPIRY = /\byour ([^,]+?) (?:expires|will expire)/i;
const OWNED_OBJECT = compilePattern`(?<=your )(?:\p{L}+ ){0,2}?${taskObject}`;

/** Returns the words of a passage without its due date. A time without a day stays, as it sets none. */
export const getWording = ({ text, phrases, day }: Passage) =>
  day ? phrases.join(' ') : trimPunctuation(text);

/** Reads what a request or a deadline asks of the user, and a bare instruction if `isActionable`. */
export function readAction(
  passage: Passage,
  page: Page,
  isActionable: boolean,
) {
  const { text, day, label, hasDeadline } = passage;
  if (hasTerm(text, 'boilerplate')) return undefined;
  const wording = getWording(passage);
  const [, requested] = REQUEST.exec(wording) ?? [];
  if (requested) return requested;

  const match =
    OWNED_OBJECT.exec(page.text) ?? taskObject.anywhere.exec(page.text);
  const object = match?.[0].toLowerCase();
  const [, complement] = INSTRUCTION.exec(wording) ?? [];
  if (complement !== undefined && hasDeadline)
    return object && !complement ? `${wording} the ${object}` : wording;
  // The determiner tells "Order the cake" from "Order summary".
  const hasObject =
    complement &&
    (TERMS.determiner.atStart.test(complement) || (page.isChat && day));
  if (isActionable && !label && hasObject) return wording;

  const [, expiring] = EXPIRY.exec(text) ?? [];
  if (day && expiring) return `Renew your ${expiring}`;
  if (!day || !hasTerm(text, 'deadline')) return undefined;
  const subject = trimPhrase(wording.split(TERMS.deadline.anywhere)[0] ?? '');
  const isPayment = hasTerm(subject || page.text, 'payment');
  return isPayment ? `Pay the ${object ?? 'bill'}` : subject || page.heading;
}
