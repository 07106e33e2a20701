import { defineTerms } from './defineTerms';

/** Frequent words that belong to only one of the languages. */
export const LANGUAGE_MARKERS = {
  en: defineTerms(`
    the, and, you, your, with, for, to, of, is, at, by, from, this, today, tomorrow, pm,
    (mon|tues|wednes|thurs|fri|satur|sun)day, january, february, march, june, july, october,
    december, time, order, home, search, flight, seat, due
  `),
  de: defineTerms(`
    der, das, und, ist, mit, von, auf, f[uü]r, nicht, ich, wir, ihre?, [md]?eine?, bitte, uhr,
    um, bis, zum, nur, heute, morgen, (mon|diens|donners|frei|sams|sonn)tag, mittwoch, januar,
    februar, m[aä]rz, juni, juli, oktober, dezember, datum, preis, summe, suchen, termin, gleis,
    aufgaben
  `),
  es: defineTerms(`
    el, los, las, del, con, para, por, una, muy, qué, hola, gracias, hoy, ma[nñ]ana, lunes,
    martes, miércoles, jueves, viernes, s[aá]bado, domingo, enero, febrero, marzo, abril, mayo,
    junio, julio, agosto, (septi|novi|dici)embre, octubre, fecha, hora, pedido, cita, mensaje,
    tareas
  `),
  fr: defineTerms(`
    le, les, du, et, est, avec, pour, vous, votre, nous, une, au, chez, je, sur, merci, bonjour,
    aujourd'hui, demain, (lun|mar|mercre|jeu|vendre|same)di, dimanche, janvier, février, avril,
    juin, juillet, ao[uû]t, (sept|nov|déc)embre, octobre, heure, lieu, commande, billet, départ
  `),
};

/** Articles, prepositions, conjunctions and copulas: words that cannot end a phrase. */
export const CONNECTIVES = defineTerms(`
    a, an, the, your, our, my, his, her, their, this, next, and, or, of, to, at, on, in, by,
    for, from, with, before, until, is, are, be, will, has, have, been, due, no later than, der,
    die, das, den, dem, eine?[nm]?, ihre?, [dm]eine?, unsere?, und, (?<!\\d )am, um, im, vom,
    bis, zu[mr]?, für, mit, ist, spätestens, el, la, los, las, una?, tu, su, mi, y, de, del, al,
    en, con, para, antes, hasta, es, será, le, les, une, votre, notre, ton, et, du, à, au, avec,
    pour, avant, d'ici, est, ce
  `);

/** Words that start a clause or a greeting, and so are no part of an event's name. */
export const CLAUSE_WORDS = defineTerms(`
    (i|we|you|he|she|it|they|that|there|let)('\\w+)?, us, me, hi, hey, hello, dear, ok, okay,
    yes, no, so, but, if, what, when, how, about, can, could, shall, should, would, do, don't,
    forget, want, wanna, fancy, free, maybe, still, now, just, also, anyone, up, grab, get, got,
    join, attend, reminder, remember, starts?, begins?, takes?, moved, rescheduled, scheduled,
    booked, confirmed, set, ich, wir, du, sie, hallo, findet, beginnt, erinnerung, wurde, hola,
    te, que, tienes?, tenemos, recordamos, recordatorio, empieza, je, nous, vous, salut,
    bonjour, rappel, aura, commence, prévue?, confirmée?
  `);

export const GREETINGS = defineTerms(`
    hi, hey, hello, dear, welcome, thanks, thank you, (best|kind|warm) (wishes|regards), hallo,
    liebe[rs]?, sehr geehrte[r]?, danke, vielen dank, hola, gracias, bonjour, salut, merci
  `);

export const COPULAS = defineTerms(`is, are, will, has, ist, es, será, est`);
