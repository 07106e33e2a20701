import { compact } from 'es-toolkit';
import { isStackedUnder } from '../page/Block';
import type { Page } from '../page/createPage';
import type { Passage } from '../page/Passage';
import { compilePattern, hasTerm, STREET_ADDRESS, TERMS } from '../terms';
import { formatHeading, isSentence, joinTexts } from '../text';

const PREPOSITION = compilePattern`${TERMS.locationPreposition} (?:${TERMS.determiner} |dem )?`;
const PROPER_NAME =
  /^\p{Lu}[\p{L}'-]+(?: (?:(?:&|of|del?|la) )*[\p{Lu}\d][\p{L}\d'-]*)*/u;
const COMMON_NAME = new RegExp(
  String.raw`^(?:\p{L}{4,} )?${TERMS.venue.source}(?: [\p{Lu}\d][\p{L}\d]*)*`,
  'u',
);
const NAME_BEFORE_STREET = /\p{Lu}\S+(?: \p{Lu}\S+)*(?= on $)/u;

/** Finds a venue after a preposition ("in the main hall"), a street address, or both. */
export function findLocationInText(text: string): string | undefined {
  const { 0: address, index = 0 } = STREET_ADDRESS.exec(text) ?? {};
  const [venue = NAME_BEFORE_STREET.exec(text.slice(0, index))?.[0]] = text
    .split(PREPOSITION)
    .slice(1)
    .flatMap(rest => PROPER_NAME.exec(rest) ?? COMMON_NAME.exec(rest) ?? []);
  const parts = address?.includes(venue ?? '') ? [address] : [venue, address];
  return compact(parts).join(', ') || undefined;
}

export function isLocation({ text, label, isDated }: Passage): boolean {
  const isVenue = !label && /^\p{Lu}/u.test(text) && hasTerm(text, 'venue');
  return (
    !isDated && !isSentence(text) && (isVenue || STREET_ADDRESS.test(text))
  );
}

/** Finds the location of the one event that `page` describes, whose name is `title`. */
export function findPageLocation(page: Page, title: string) {
  const lines = page.passages.filter(
    ({ text, isDated }) => !isDated && !title.includes(formatHeading(text)),
  );
  const field = lines.find(({ label = '' }) => hasTerm(label, 'locationLabel'));
  const places = lines.filter(isLocation);
  const address = field ?? places.find(({ text }) => STREET_ADDRESS.test(text));
  const [departurePoint] = TERMS.departurePoint.anywhere.exec(page.text) ?? [];
  if (!address) return departurePoint ?? places[0]?.text;
  const venues = lines.filter(
    line => isStackedUnder(address, line, 1) && !isSentence(line.text),
  );
  return address.value ?? joinTexts([...venues, address], ', ');
}
