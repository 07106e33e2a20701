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
  // A longer term rules out more records, and is faster to scan for.
  const longestFirst = [...terms].sort(
    (first, second) => second.length - first.length,
  );
  return screenshots.filter(({ searchText }) =>
    longestFirst.every(term => searchText.includes(term)),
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

  const isOffsetMatched = new Array<boolean>(foldedText.length).fill(false);
  for (const term of terms) {
    for (
      let start = foldedText.indexOf(term);
      start >= 0;
      start = foldedText.indexOf(term, start + 1)
    ) {
      isOffsetMatched.fill(true, start, start + term.length);
    }
  }

  const segments: TextSegment[] = [];
  let offset = 0;
  characters.forEach((character, index) => {
    const start = offset;
    offset += foldedCharacters[index]?.length ?? 0;
    const isMatch = isOffsetMatched.slice(start, offset).includes(true);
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
  const fields = getBodyFields(screenshot);
  const termCounts = fields
    .map(foldText)
    .map(field => bodyTerms.filter(term => field.includes(term)).length);
  const bestField = fields[termCounts.indexOf(Math.max(...termCounts))] ?? '';

  const [lead, match] = splitMatches(bestField, bodyTerms);
  if (!lead || lead.isMatch || !match) return bestField;
  const cutIndex = lead.text.lastIndexOf(
    ' ',
    lead.text.length - EXCERPT_LEAD_LENGTH,
  );
  return cutIndex > 0 ? `…${bestField.slice(cutIndex + 1)}` : bestField;
}
