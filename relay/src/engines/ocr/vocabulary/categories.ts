import { defineTerms } from './defineTerms';

/** Evidence for each category. A chat is recognized by its layout. Earlier entries win a tie. */
export const CATEGORY_TERMS = [
  [
    'travel',
    defineTerms(`
      flights?, boarding, gate, passengers?, departs?, departure, arrival, arrives?, airlines?,
      airways, airport, terminal, baggage, train, platform, coach, bus, ferry, itinerary, hotel,
      check-in, check-out, \\d+ nights?, your stay, economy, one.way, round.trip, directions to,
      route, car rental, flug, abflug, abfahrt, ankunft, gleis, zug, wagen, fahrkarte,
      bordkarte, vuelo, embarque, salida, llegada, pasajero, tren, andén, vol, embarquement,
      départ, arrivée, passager, voiture, gare, voyage
    `),
  ],
  [
    'receipt',
    defineTerms(`
      receipt, invoice, subtotal, total, tax, vat, tip, paid, payment, charged, card ending,
      cash, cashier, transactions?, amount, fare, transfer, beleg, quittung, rechnung, summe,
      gesamt, mwst, bezahlt, betrag, recibo, factura, iva, pagado, importe, efectivo, reçu,
      facture, tva, ttc, payé, montant
    `),
  ],
  [
    'shopping',
    defineTerms(`
      cart, basket, add to, bag, buy now, checkout, in stock, shipping, reviews, ratings?,
      wishlist, qty, quantity, size, colou?r, discount, coupon, promo, \\d+% off, save \\d+%,
      warranty, refund, returns?, ordered, delivery, products?, warenkorb, kasse, versand,
      lieferung, bewertungen, größe, carrito, cesta, envío, talla, opiniones, panier, livraison,
      taille, avis, en stock
    `),
  ],
  [
    'event',
    defineTerms(`
      events?, tickets?, concert, festival, tour, live, rsvp, invitation, invited, wedding,
      party, meeting, meetup, webinar, workshop, conference, reservation, registered, venue,
      doors, admission, calendar, agenda, schedule, all.day, attendees, organi[sz]er, cinema,
      theat(er|re), stadium, veranstaltung, konzert, einladung, einlass, kalender, evento,
      concierto, entradas?, invitación, boda, calendario, événement, spectacle, soirée, mariage,
      calendrier
    `),
  ],
  [
    'reminder',
    defineTerms(`
      reminders?, to.?dos?, (sub)?tasks?, due, overdue, deadline, priority, completed,
      checklist, appointment, bill, collect, expires?, erinnerung(en)?, aufgaben?, fällig,
      erledigt, termin, recordatorios?, tareas?, vence, pendientes?, rappels?, tâches?,
      échéance, à faire
    `),
  ],
  [
    'note',
    defineTerms(`
      notes?, ideas?, recipe, ingredients, method, step \\d, tbsp, tsp, serves, min read,
      article, chapter, study, published, journal, notiz(en)?, rezept, zutaten, zubereitung,
      notas?, receta, ingredientes, recette, ingrédients
    `),
  ],
  [
    'other',
    defineTerms(`
      forecast, weather, cloudy, sunny, rain, humidity, wind, feels like, sunrise, sunset,
      settings, brightness, bluetooth, wi-fi, ringtone, appearance, theme, notifications,
      alarms?, likes, followers, recents, missed calls?, voicemail, battery, showers,
      sort (by|order), language, preferences, wetter, bewölkt, einstellungen, pronóstico,
      nublado, ajustes, météo, nuageux, réglages, paramètres
    `),
  ],
] as const;
