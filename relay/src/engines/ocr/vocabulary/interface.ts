import { defineTerms } from './defineTerms';

/** The whole text of a navigation control. */
export const CONTROLS = defineTerms(`
    back, cancel, close, edit, save, share, more, menu, next, skip, search( \\w+)?, inbox, home,
    reply( all)?, forward, delete, follow, select, filter, sort,
    (see|view|show|read|learn) (all|more|details).*,
    (add|new)( an?| new)? (task|item|reminder|note|event|list), zurück, abbrechen, bearbeiten,
    teilen, suchen, antworten, posteingang, atrás, cancelar, editar, compartir, buscar,
    responder, recibidos, retour, annuler, modifier, partager, rechercher, répondre
  `);

/** The whole text of a note on a post's age or a mail's recipient. */
export const METADATA_LABELS = defineTerms(
  `(just )?now, \\d[mhdw], \\d+ ?\\w+ ago, to ?me`,
);

/** The placeholder of a chat's text field. */
export const COMPOSER_PLACEHOLDERS = defineTerms(`
    ((type|write|send|enter|text|new|your) )?(an? |your )?(\\w+ )?i?message, sms, nachricht,
    (escribe un )?mensaje, ([ée]crire|écrivez|votre) (un )?message
  `);

/** The whole text of a chat's presence or delivery status. */
export const CHAT_STATUSES = defineTerms(`
    online, active now, last seen.*, typing, delivered, read, seen, sent, \\d+ members.*,
    zuletzt online.*, zugestellt, gelesen, en l[ií]nea, entregado, leído, en ligne, distribué
  `);

/** Headings that name a kind of screen and say nothing of its content. */
export const GENERIC_HEADINGS = defineTerms(`
    (\\w+ )?details, overview, summary, description, receipt, notes?, invitation,
    (my |your )?(tickets?|trip|pass|booking), confirmed, calendar, agenda, schedule,
    upcoming( events)?, events?, (sub)?total, thank you, thanks, übersicht, kalender, termine,
    beleg, detalles, calendario, recibo, détails, calendrier, reçu, (mon |votre )?billet
  `);

/** Labels that are printed above or beside their value. */
export const FIELD_LABELS = defineTerms(`
    ((start|end|event|departure|arrival|boarding|due) )?(date|time), date (&|and) time, when,
    where, starts?, ends?, from, to, due, deadline, expires, location, venue, address, gate,
    seat, row, section, flight, terminal, platform, coach, class, passenger, name, departs?,
    departure, arrives?, arrival, boards, boarding, doors( open)?, show, check.?(in|out), total,
    datum, uhrzeit, zeit, wann, wo, ort, beginn, einlass, von, nach, abfahrt, abflug, ankunft,
    gleis, platz, fecha, hora, lugar, origen, destino, salida, llegada, puerta, asiento, vuelo,
    heure, lieu, adresse, départ, arrivée, porte, voiture, place, vol
  `);
