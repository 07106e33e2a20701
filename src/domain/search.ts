import { foldText } from '@snapsprig/contract';
import type { Screenshot } from './screenshot';

const EXCERPT_LEAD_LENGTH = 16;

/** Returns the searchable fields other than the title, the most readable first. */
function getBodyFields({
  summary,
  keyPoints,
  tasks,
  events,
  keywords,
}: Screenshot): string[] {
  return [
    summary,
    ...keyPoints,
    ...tasks.map(({ text }) => text),
    ...events.flatMap(({ title, location }) => [title, location ?? '']),
    keywords,
  ];
}

/** Returns each folded word once. A term never spans words, so repeats would only cost storage. */
export function buildSearchText(screenshot: Screenshot): string {
  return splitTerms(
    [screenshot.title, ...getBodyFields(screenshot)].join(' '),
  ).join(' ');
}

export function splitTerms(query: string): string[] {
  return [...new Set(foldText(query).split(' '))].filter(Boolean);
}

export function searchScreenshots(
  screenshots: readonly Screenshot[],
  terms: readonly string[],
): Screenshot[] {
  if (terms.length === 0) return [];
  return screenshots.filter(({ searchText }) =>
    terms.every(term => searchText.includes(term)),
  );
}

interface TextSegment {
  text: string;
  isMatch: boolean;
}

const PRINTABLE_ASCII = /^[ -~]$/;

const foldCharacter = (character: string) =>
  PRINTABLE_ASCII.test(character)
    ? character.toLowerCase()
    : foldText(character) || ' ';

/** Splits `text` into runs that do and do not match a term, keeping its original characters. */
export function splitMatches(
  text: string,
  terms: readonly string[],
): TextSegment[] {
  // Folding changes lengths, so each character is folded alone, with its combining marks.
  const characters = text.match(/[^][\u0300-\u036f]*/gu) ?? [];
  const foldedCharacters = characters.map(foldCharacter);
  const foldedText = foldedCharacters.join('');
  const characterIndexes = foldedCharacters.flatMap((folded, index) =>
    Array<number>(folded.length).fill(index),
  );

  const matchedIndexes = new Set<number>();
  for (const term of terms) {
    for (
      let offset = foldedText.indexOf(term);
      offset >= 0;
      offset = foldedText.indexOf(term, offset + 1)
    ) {
      for (const index of characterIndexes.slice(offset, offset + term.length))
        matchedIndexes.add(index);
    }
  }

  const segments: TextSegment[] = [];
  characters.forEach((character, index) => {
    const isMatch = matchedIndexes.has(index);
    const lastSegment = segments.at(-1);
    if (lastSegment?.isMatch === isMatch) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
  });
  return segments;
}

/** Returns the text that shows why `screenshot` matches, cut so that the match is near its start. */
export function getSearchExcerpt(
  screenshot: Screenshot,
  terms: readonly string[],
): string {
  const foldedTitle = foldText(screenshot.title);
  const bodyTerms = terms.filter(term => !foldedTitle.includes(term));
  const countTerms = (field: string) =>
    bodyTerms.filter(term => foldText(field).includes(term)).length;
  const bestField = getBodyFields(screenshot).reduce((best, field) =>
    countTerms(field) > countTerms(best) ? field : best,
  );

  const [lead, match] = splitMatches(bestField, bodyTerms);
  if (!lead || lead.isMatch || !match) return bestField;
  const cutIndex = lead.text.lastIndexOf(
    ' ',
    lead.text.length - EXCERPT_LEAD_LENGTH,
  );
  return cutIndex > 0 ? `…${bestField.slice(cutIndex + 1)}` : bestField;
}
