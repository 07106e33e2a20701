import { defineTerms } from './defineTerms';

export const EVENT_NOUNS = defineTerms(`
    appointment, appt, meeting, meetup, call, interview, review, stand-?up, sync, demo,
    presentation, session, class, lesson, lecture, exam, test, training, practice, rehearsal,
    workshop, webinar, seminar, conference, summit, breakfast, brunch, lunch, dinner, drinks,
    coffee, picnic, barbecue, bbq, party, birthday, wedding, ceremony, reunion, concert, gig,
    show, festival, fair, market, exhibition, screening, movie, film, game, match, quiz, race,
    hike, yoga, club, trip, tour, visit, viewing, inspection, flight, reservation, table,
    haircut, cleaning, check-?up, consultation, dentist, \\p{L}*termin, \\p{L}*treffen,
    besprechung, (abend|mittag)essen, \\p{L}*feier, \\p{L}*fest, geburtstag, konzert, kino,
    elternabend, cita, reunión, cena, comida, almuerzo, fiesta, cumpleaños, boda, concierto,
    clase, partido, rendez-vous, rdv, réunion, d[iî]ner, déjeuner, apéro, fête, soirée,
    anniversaire, mariage, cours, atelier
  `);

/** Words that announce attendance without naming the event. */
export const ATTENDANCE_CUES = defineTerms(`
    see you, meet, get together, catch up, join us, invited?, come (over|to), booked, confirmed,
    scheduled, takes place, starts, begins, treffen uns, sehen uns, findet, nos vemos, quedamos,
    te esperamos, on se (voit|retrouve), aura lieu
  `);

export const CHANGE_CUES = defineTerms(`
    instead, actually, moved?, moving, pushed, changed?, rescheduled?, postponed,
    (how|what) about, (can|could) we (do|say), make (it|that), let's (do|say), it is, works,
    better, stattdessen, lieber, verschoben, mejor, cambiamos, plutôt, reportée?, décalée?
  `);

export const CANCELLATION_CUES = defineTerms(`
    cancell?ed, (have|need) to cancel, called off, is off, not happening, rain check, abgesagt,
    fällt aus, storniert, cancelad[oa], se cancela, annulée?
  `);

/** Labels of a time that precedes the start, which counts only where no start is shown. */
export const ADMISSION_LABELS = defineTerms(`
  boards, boarding, doors, gates? (opens?|closes?), einlass, embarque, puertas, embarquement,
  ouverture
`);

export const START_LABELS = defineTerms(`
  departs?, departure, check.?in, starts?, abfahrt, abflug, anreise, beginn, salida, départ,
  début
`);

export const END_LABELS = defineTerms(`
  arrives?, arrival, lands, check.?out, ends?, ankunft, abreise, ende, llegada, arrivée, fin
`);

export const ALL_DAY_LABELS = defineTerms(
  `all.day, ganztägig, todo el día, toda la jornada, toute la journée`,
);

export const ORIGIN_LABELS = defineTerms(
  `from, origin, von, origen, desde, de`,
);

export const DESTINATION_LABELS = defineTerms(
  `to, destination, nach, destino, vers`,
);

export const FLIGHT_TERMS = defineTerms(
  `flight, airlines?, airways, airport, flug, vuelo, vol`,
);

/** Words of a confirmation's heading that are no part of the event's name. */
export const BOOKING_STATUSES = defineTerms(`
    booked, confirmed, registered, invitation, invited, reminder, re, fwd, bestätigt, einladung,
    confirmad[oa], invitación, confirmée?
  `);
