import type { Page } from '../interpretation/Page';
import { type Block, findBlockAbove } from '../layout/Block';
import { countWords, formatHeading, trimPhrase } from '../text';
import { CONNECTIVES } from '../vocabulary/grammar';
import {
  DEPARTURE_POINTS,
  LOCATION_LABELS,
  LOCATION_PREPOSITIONS,
  STREET_ADDRESS,
  VENUE_NOUNS,
} from '../vocabulary/places';

const MAX_LOCATION_WORDS = 9;
const PREPOSITIONAL_PHRASE = new RegExp(
  `${LOCATION_PREPOSITIONS.source} (?=(?:(?:the|der|dem|el|la|le) )?([^,.;:!?·]+))`,
  'giu',
);
const PROPER_NAME =
  /^\p{Lu}[\p{L}'-]+(?: (?:(?:&|of|de|del|la) )*[\p{Lu}\d][\p{L}\d'-]*)*/u;
const DEPARTURE_POINT_LIST = new RegExp(
  `(?:${DEPARTURE_POINTS.source}[, ·]*)+`,
  'iu',
);
const NAME_BEFORE_STREET = /((?:\p{Lu}[\p{L}'-]+ )+)on $/u;

/** Finds a venue after a preposition ("in the main hall"), a street address, or both. */
export function findLocationInText(text: string): string | undefined {
  const address = STREET_ADDRESS.exec(text);
  const venues = Array.from(
    text.matchAll(PREPOSITIONAL_PHRASE),
    ([, phrase = '']) => {
      const noun = VENUE_NOUNS.anywhere.exec(phrase);
      if (
        PROPER_NAME.test(phrase) ||
        !noun ||
        CONNECTIVES.anywhere.test(phrase.slice(0, noun.index))
      )
        return PROPER_NAME.exec(phrase)?.[0];
      const nounEnd = noun.index + noun[0].length;
      return (
        phrase.slice(0, nounEnd) +
        (/^(?: [\p{Lu}\d][\p{L}\d]*)*/u.exec(phrase.slice(nounEnd))?.[0] ?? '')
      );
    },
  );
  const venue =
    venues.find(Boolean) ??
    (address && NAME_BEFORE_STREET.exec(text.slice(0, address.index))?.[1]);
  const parts =
    address && venue && address[0].includes(venue)
      ? [address[0]]
      : [venue?.trim(), address?.[0]];
  return formatHeading(parts.filter(Boolean).join(', ')) || undefined;
}

/** Reads the venue from a name such as "Trip to the City Museum". */
export function findDestination(name: string): string | undefined {
  const destination = PROPER_NAME.exec(
    name.split(/ (?:to|at) (?:the )?/)[1] ?? '',
  )?.[0];
  return destination && VENUE_NOUNS.anywhere.test(destination)
    ? destination
    : undefined;
}

export const isLocation = ({ text, field }: Block) =>
  !field &&
  !/^\p{Ll}/u.test(text) &&
  countWords(text) <= MAX_LOCATION_WORDS &&
  !/[!?]$|\p{Ll}{4}\.$/u.test(text) &&
  (STREET_ADDRESS.test(text) || VENUE_NOUNS.anywhere.test(text));

/** Finds the location of the one event that a page describes, whose name is `title`. */
export function findPageLocation(
  { blocks, passages }: Page,
  title: string,
): string | undefined {
  const labelled = blocks.find(({ field }) =>
    LOCATION_LABELS.exactly.test(field?.label ?? ''),
  );
  if (labelled) return labelled.field?.value;

  const undatedBlocks = passages
    .filter(({ mentions }) => mentions.length === 0)
    .map(({ block }) => block);
  const places = undatedBlocks.filter(
    block => isLocation(block) && !title.includes(formatHeading(block.text)),
  );
  const address = places.find(({ text }) => STREET_ADDRESS.test(text));
  if (address) {
    const name = findBlockAbove(address, undatedBlocks, 1);
    const hasName =
      name && !name.field && countWords(name.text) <= 4 && name.text !== title;
    return hasName
      ? `${formatHeading(name.text)}, ${address.text}`
      : address.text;
  }
  const departurePoint = blocks
    .map(({ text }) => DEPARTURE_POINT_LIST.exec(text)?.[0])
    .find(Boolean);
  const location = places[0]?.text ?? departurePoint;
  return location && formatHeading(trimPhrase(location));
}
