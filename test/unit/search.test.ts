import { foldText } from '@snapsprig/contract';
import fc from 'fast-check';
import {
  getSearchExcerpt,
  searchScreenshots,
  splitMatches,
  splitTerms,
} from '../../src/domain/search';
import { createRecord } from '../support/records';

fc.configureGlobal({ seed: 1, numRuns: 300 });

const wordsArbitrary = fc.array(
  fc.string({
    unit: fc.constantFrom(...'aeEzÉñßİΣςﬁ’“(.*$\\1—東한ש🎂', 'e\u0301'),
    minLength: 1,
  }),
  { minLength: 1 },
);

const isFound = (summary: string, query: string) =>
  searchScreenshots([createRecord(0, { summary })], splitTerms(query)).length >
  0;

const getHighlights = (text: string, query: string) =>
  splitMatches(text, splitTerms(query)).flatMap(segment =>
    segment.isMatch ? segment.text : [],
  );

test.each([
  ['Harbor Café', 'CAFE', ['Café']],
  ['Harbor Cafe\u0301', 'café harb', ['Harb', 'Cafe\u0301']],
  ['Sam’s party', "sam's", ['Sam’s']],
  ['Hauptstraße 5', 'strasse', ['straße']],
  ['Total ($12.50)', '($12.50', ['($12.50']],
  ['Total 12x50', '12.50', []],
  ['Anything', '.*', []],
  ['Anything', ' ', []],
])('in "%s", the query "%s" matches %j', (text, query, expected) => {
  expect(isFound(text, query)).toBe(expected.length > 0);
  expect(getHighlights(text, query)).toEqual(expected);
});

test('finds a text by its words in any order, case and normal form, but only if all of them occur', () => {
  fc.assert(
    fc.property(wordsArbitrary, words => {
      const query = words
        .toReversed()
        .join('  ')
        .toUpperCase()
        .normalize('NFD');
      expect(isFound(words.join(' '), query)).toBe(true);
      expect(isFound(words.join(' '), `${query} absent`)).toBe(false);
    }),
  );
});

test('highlights without changing the text', () => {
  const textArbitrary = fc.string({ unit: 'grapheme' });
  fc.assert(
    fc.property(textArbitrary, textArbitrary, (prefix, query) => {
      const segments = splitMatches(prefix + query, splitTerms(query));
      expect(segments.map(({ text }) => text).join('')).toBe(prefix + query);
    }),
  );
});

test('shows and highlights the matching word in the excerpt', () => {
  fc.assert(
    fc.property(wordsArbitrary, fc.nat(), (keywords, index) => {
      const query = keywords[index % keywords.length];
      const excerpt = getSearchExcerpt(
        createRecord(0, { title: 'Q', keywords }),
        splitTerms(query),
      );
      expect(getHighlights(excerpt, query).map(foldText)).toContainEqual(
        expect.stringContaining(foldText(query)),
      );
    }),
  );
});
