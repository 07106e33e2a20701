import { defineTerms } from './defineTerms';

export const AMOUNT =
  /\p{Sc} ?\d(?:[\d.,]*\d)?|\d[\d.,]* ?(?:\p{Sc}|(?:EUR|USD|GBP|CHF)\b)|\b\d+[.,]\d\d$/u;

export const CONTACT =
  /\S+@\S+\.\w+|\b[\w-]+\.(?:com|org|net|io|de|es|fr|uk)\b|(?:\+\d+ ?|\()\d+\)?[\d -]{7,}|\b\d{3}[ -]\d{3}[ -]\d{4}\b/;

/** A label followed by a code that has a digit. */
export const REFERENCES = defineTerms(`
  (reference|ref|confirmation|booking|order|invoice|tracking|account|ticket|code|number|no|id|pin|password|\\p{L}*nummer|nr|código|localizador|pedido|référence|commande|dossier)( is)?[.:# ]+[a-z-]*\\d[\\w-]+
`);

export const TOTAL_LABELS = defineTerms(`
  (grand |order )?total, amount( paid| due)?, (estimated )?refund, summe, gesamt(betrag)?,
  importe, montant
`);

/** Lines of a bill that are not purchased items. */
export const CHARGE_LABELS = defineTerms(`
    sub.?total, tax, vat, tip, fee, shipping, delivery, discount, change, cash, card, balance,
    zwischensumme, mwst, versand, bar, rückgeld, iva, envío, propina, efectivo, sous-total, tva,
    livraison
  `);

export const PAYMENT_METHODS = defineTerms(
  `paid (with|by), charged to, bezahlt mit, pagado con, payé par`,
);

export const SERVICE_NUMBERS = defineTerms(
  `(flight|train|bus|flug|zug|vuelo|tren|vol) [a-z]?[a-z]?[a-z]? ?\\d+`,
);
