import { defineTerms } from './defineTerms';

export const LOCATION_LABELS = defineTerms(`
  location, venue, where, address, branch, ort, wo, adresse, lugar, dónde, dirección, lieu, où
`);

export const LOCATION_PREPOSITIONS = defineTerms(
  `at, in, im, beim?, en, au, à, chez`,
);

export const DEPARTURE_POINTS = defineTerms(`
  (gate|platform|track|terminal|gleis|puerta|andén|vía|porte|voie|quai) [a-z]?\\d+[a-z]?
`);

export const VENUE_NOUNS = defineTerms(`
    hall, room, office, studio, cent(er|re), theat(er|re), cinema, arena, stadium, auditorium,
    museum, gallery, library, school, campus, church, clinic, hospital, hotel, restaurant,
    caf[eé], bar, pub, club, gym, pool, park, gardens?, playground, field, meadow, beach, barn,
    square, online, \\p{L}*halle, \\p{L}*saal, \\p{L}*raum, \\p{L}*praxis, büro, sala, teatro,
    restaurante, parque, clínica, oficina, salle, théâtre, parc, cabinet, bureau
  `);

const NAME = String.raw`\p{Lu}[\p{L}'.-]*`;
const ENGLISH_STREET = String.raw`(?:Street|St|Road|Rd|Avenue|Ave|Lane|Boulevard|Blvd)\b`;

/** A street address in the form of each language, with an optional unit. */
export const STREET_ADDRESS = new RegExp(
  `(?:${[
    String.raw`(?<![\d:])\d{1,5}[a-zA-Z]? (?:(?:${NAME}|\d+(?:st|nd|rd|th)) ){1,3}(?:${ENGLISH_STREET}|(?:Drive|Dr|Way|Row|Yard|Square|Place|Court|Crescent|Close|Terrace|Plaza)\b)`,
    String.raw`${NAME} ${ENGLISH_STREET}`,
    String.raw`${NAME} ?(?:[Ss]tra(?:ß|ss)e|[Ss]tr\.|weg|platz|[Aa]llee|gasse|damm) \d+`,
    String.raw`(?:Calle|Avenida|Plaza|Paseo)(?: del?| la| ${NAME})+(?:,? \d+)?`,
    String.raw`\d+,? (?:[Rr]ue|avenue|boulevard|place|quai)(?: des?| du| la| (?:[dl]')?${NAME})+`,
  ].join('|')})(?:, (?:Suite|Unit|Floor|Apt) \\w+)?`,
  'u',
);
