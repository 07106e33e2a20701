import { defineTerms } from './defineTerms';

export const RELATIVE_DAYS = defineTerms(`
    today, tonight, tomorrow, tmrw?, yesterday, this (morning|afternoon|evening),
    in \\w+ (days|weeks?), heute, morgen, übermorgen, gestern, hoy, mañana, ayer, esta noche,
    aujourd'hui, demain, hier, ce soir
  `);

/** Units that make a number a quantity, which chrono-node would read as a date or a time. */
export const UNITS = defineTerms(`
    s, m, secs?, seconds?, mins?, minut(es?|en|os), hrs?, hours?, nights?, months?, years?,
    stunden?, cups?, tsp, tbsp, oz, kg, km, mi, people, guests, adults, items?, stars
  `);

export const MORNING_CUES = defineTerms(
  `morning, breakfast, brunch, früh, morgens, frühstück, la mañana, desayuno, matin`,
);

export const AFTERNOON_CUES = defineTerms(`
    afternoon, evening, tonight, night, lunch, dinner, supper, drinks, party, concert,
    \\w*abend\\w*, nachmittags?, mittagessen, tarde, noche, cena, cenar, comida, soir, soirée,
    après-midi, d[iî]ner
  `);

/** Words that tie a date to a record of the past, or to something that nobody attends. */
export const NON_EVENT_CUES = defineTerms(`
    was, were, had, went, last, ago, yesterday, since, (booked|made|sent) on, order(ed)?,
    purchased?, paid, placed, issued?, created, updated, edited, modified, posted, published,
    printed, received, joined, delivered, delivery, shipped, review by, min read, wrote, period,
    statement, valid, expir\\w+, renews?, on sale, offer, cancellation, opening hours, closed,
    expected, sunrise, sunset, war, gestern, bestellt, bezahlt, gebucht am, erstellt, gültig,
    lieferung, öffnungszeiten, fue, ayer, pedido, pagado, publicado, válido, entrega, était,
    commandé, payé, publié, valable, livraison
  `);

/** Case-sensitive, since chrono-node reads any word after a time ("7pm get") as a zone. */
export const TIME_ZONE =
  /\b(?:[ECMP][SD]?T|UTC|GMT|BST|[CEW]ES?T|MES?Z|IST|JST|KST|SGT|HKT|A[ECW][SD]T|NZ[SD]T|AK[SD]T|HST)\b/;

export const VAGUE_DATES = /\b(?:now|weekend|weekday)\b/gi;

/** Ordinary words that spell a weekday or a month ("I sat down"), unless a number is beside them. */
export const DATE_HOMOGRAPHS =
  /\b(?:sat|sun|wed|may|so|do|mit|mar|mer)\b(?!\.?,? (?:at )?\d)(?<!\d(?:th)? \w+)/g;

/** The old date of "moved from Monday to Tuesday", which chrono-node reads as a range. */
export const SUPERSEDED_DATES =
  /from(?<=(?:moved|rescheduled|changed|pushed|postponed) .*) .+?(?= to )/gi;
