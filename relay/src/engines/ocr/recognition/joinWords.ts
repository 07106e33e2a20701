import { dropRightWhile, dropWhile, sumBy } from 'es-toolkit';
import { joinTexts } from '../text';
import type { RecognizedWord } from './TesseractPool';

// Clear type scores 98 to 100, and an icon or a picture that is read as letters 85 to 97.
const MIN_CONFIDENCE = 96.5;
const MIN_SHORT_TEXT_CONFIDENCE = 98.3;
/** Applies to a code, a price, a time or a long word, which a graphic rarely resembles. */
const MIN_WELL_FORMED_CONFIDENCE = 94;
const WELL_FORMED_TEXT =
  /^(?:[A-Z]{3}|[COSUVWXZ]\d+)$|\p{Lu}\p{Ll}{4}|\d[.,:]\d\d/u;

/** `[ ]`, whose closing bracket Tesseract often reads as 1. */
const TYPED_CHECKBOX = /^\W*\[(?: [1|]?\]?|\]) ?(?=\p{L})/u;

/** Tesseract's systematic confusions in sans-serif type. */
const CORRECTIONS: [RegExp, string][] = [
  [/(?<=^| )[|l](?= \p{Ll}|'(?:m|ll|ve|d)\b)/gu, 'I'],
  [/(?<=\bE)I\b|(?<=\b[A-Z])l?I(?=[a-z]{2})/g, 'l'],
  [/(?<=[\d:])O(?=[\d:])|\bO(?=\d\b)/g, '0'],
  [/(?<=\d )0(?=[a-z]\b)/g, 'o'],
  [/(?<=[a-z]{2}[aou])B(?=e\b)/g, 'ß'],
  [/ ?\|$|^\| /g, ''],
  [/[‘’]/g, "'"],
  [/[-–—]{2,}|—|(?<=:\d\d )=/g, '–'],
];

const isIconReading = ({ text, confidence }: RecognizedWord) =>
  !/[\p{L}\d\p{Sc}&?!|]/u.test(text) ||
  /[©®™<>{}\\~^¢]/.test(text) ||
  (text.length <= 3 &&
    confidence < MIN_CONFIDENCE &&
    !/\d|^[A-Z]{3}|^[ap]m$|^[AP]M$/.test(text));

function getMinConfidence(text: string): number {
  if (WELL_FORMED_TEXT.test(text)) return MIN_WELL_FORMED_CONFIDENCE;
  return /^\D{0,3}$/.test(text) ? MIN_SHORT_TEXT_CONFIDENCE : MIN_CONFIDENCE;
}

/** Joins the words of one line. `text` is empty where they are more likely a graphic. */
export function joinWords(allWords: RecognizedWord[]) {
  const [, item] = joinTexts(allWords, ' ').split(TYPED_CHECKBOX);
  if (item) return { text: item, marker: 'checkbox' as const };

  const words = dropRightWhile(
    dropWhile(allWords, isIconReading),
    isIconReading,
  );
  const text = CORRECTIONS.reduce(
    (result, correction) => result.replace(...correction),
    joinTexts(words, ' ').replace(/^[a-z]\d+$/, code => code.toUpperCase()),
  );
  const confidence =
    sumBy(words, word => word.confidence * word.text.length) /
    sumBy(words, word => word.text.length);
  return { text: confidence >= getMinConfidence(text) ? text : '' };
}
