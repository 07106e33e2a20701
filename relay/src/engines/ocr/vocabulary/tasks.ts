import { defineTerms } from './defineTerms';

/** Verbs of errands, in the forms that start an instruction or follow a request. */
export const TASK_VERBS = defineTerms(`
    apply, ask, book, bring, buy, call, cancel, check, clean, collect, complete, confirm,
    download, drop off, email, feed, file, fill (in|out), finish, fix, get, grab, hand in,
    order, pack, pay, pick up, post, prepare, print, read, register, renew, replace, reply,
    respond, return, review, rsvp, schedule, send, share, sign, submit, take, transfer, update,
    upload, water, write, bring(en|e)?, (be)?zahlen?, schick(en|e)?, senden?, kauf(en|e)?,
    besorgen, abholen, anrufen, mitbringen, überweisen?, bestätigen?, einreichen, buchen,
    comprar?, enviar, envía, mandar?, pagar?, llamar?, traer?, traiga, recoger?, reservar,
    encargar?, confirmar?, entregar, achete[rz], envoye[rz], envoie, paye[rz], régle[rz],
    appele[rz], apporte[rz]?, réserve[rz]?, confirme[rz], récupére[rz], prendre
  `);

/** Words after which the rest of the sentence is a task, if it has a task verb. */
export const REQUEST_CUES = defineTerms(`
    please, pls, kindly, (can|could|would|will) you( please| also)?, (need|have) to, must,
    (make|be) sure (to|you), bitte, (kannst|könntest) du( bitte)?, por favor, puedes, podrías,
    (tienes|hay) que, (peux|pourrais)-tu, tu peux, pouvez-vous, merci de, veuillez, il faut
  `);

/** Words after which the rest of the sentence is a task, whatever its verb. */
export const REMINDER_CUES = defineTerms(`
    (don't|do not) forget to, remember to, remind me to, to.?do:, action item:, vergiss nicht,
    denk daran, no olvides, acuérdate de, n'oublie[sz]? pas de, pense[sz]? à
  `);

/** Buttons that stand for something the user has yet to do. Any other button is navigation. */
export const TASK_BUTTONS = defineTerms(
  `check.in (online|now), online einchecken`,
);

/** Instructions that are boilerplate or conditional. */
export const NON_TASK_CUES = defineTerms(`
  do not reply, unsubscribe, reply \\w+ to, if you, let (me|us) know, click, tap, swipe, terms,
  our app
`);

/** Words that make the date directly after them a deadline. */
export const DEADLINE_PREPOSITIONS = defineTerms(`
  by, before, no later than, bis( zum| spätestens)?, antes del?, hasta el, avant( le)?, d'ici
`);

/** Words that make any date in their sentence a deadline. */
export const DEADLINE_CUES = defineTerms(`
  due(?! to)( date)?, overdue, deadline, fällig, frist, vence, vencimiento, fecha límite,
  échéance, date limite
`);

export const OVERDUE_CUES = defineTerms(
  `overdue, (was|past) due, überfällig, vencid[oa], en retard`,
);

export const EXPIRY_CUES = defineTerms(`expires, will expire`);

/** Deadlines that refer to the event under discussion. */
export const EVENT_DEADLINES = defineTerms(
  `(by|before) then, bis dahin, para entonces, d'ici là`,
);

export const POLITE_ENDINGS = defineTerms(`
  please, thanks, thank you, for me, asap, when you (can|get a chance|have time), danke,
  por favor, s'il (te|vous) pla[iî]t, stp
`);

export const PAYMENT_TERMS = defineTerms(`
  payment, amount, balance, bill, invoice, rent, rechnung, betrag, factura, importe, facture,
  montant
`);

/** What a bare instruction ("Collect by Friday") refers to. */
export const TASK_OBJECTS = defineTerms(
  `bill, invoice, rent, parcel, package, order, prescription, subscription`,
);

export const TASK_LIST_HEADINGS = defineTerms(`
    (my |all )?(tasks|to.?dos?|reminders)( list)?, action items, next steps,
    (shopping|grocery) list, aufgaben, einkaufsliste, tareas, lista de la compra, tâches,
    à faire
  `);

export const COMPLETED_HEADINGS = defineTerms(
  `(completed|done|erledigt|completadas|terminées?)( \\(?\\d+\\)?)?`,
);
