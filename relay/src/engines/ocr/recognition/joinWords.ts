import { dropRightWhile, dropWhile, sumBy } from 'es-toolkit';
import type { RecognizedWord } from './TesseractPool';

// Clear type scores 98 to 100, and an icon or a picture that is read as letters 85 to 97.
const MIN_CONFIDENCE = 96.5;
const MIN_SHORT_TEXT_CONFIDENCE = 98.3;
const MIN_CODE_CONFIDENCE = 92;

/** Tesseract's systematic confusions in sans-serif type. */
const CORRECTIONS: [RegExp, string][] = [
  // Glyphs that look alike.
  [/(?<=^| )[|l](?= \p{Ll}|'(?:m|ll|ve|d)\b)/gu, 'I'], // | promise
  [/(?<=\bE)I\b|(?<=\b[A-Z])l?I(?=[a-z]{2})/g, 'l'], // AImond
  [/(?<=^| )j(?=\p{Lu}\p{Ll}[^!.]*!)/gu, '¡'], // jHola!
  [/\bS(?=pm\b)/g, '5'], // Spm
  [/(?<=\d) ?0z\b/g, ' oz'], // 8 0z
  [/(?<=[\d:])O(?=[\d:])|\bO(?=\d\b)/g, '0'], // 1O:30
  [/(?<=\b[a-zA-Z][a-z]+[aou])B(?=e\b)/g, 'ß'], // StraBe
  [/^(\d+) ?x (?=\p{L})/u, '$1 × '], // 2x Coffee
  // Punctuation.
  [/ ?\|$|^\| |\((?=@\w+ )/g, ''],
  [/[‘’]/g, "'"],
  [/[-–—]{2,}|—/g, '–'],
  [/(?<=\w) [-–](?=\d+:)/g, ' – '],
];

const isIconReading = ({ text, confidence }: RecognizedWord) =>
  !/[\p{L}\d\p{Sc}&?!|]/u.test(text) ||
  /[©®™<>{}\\~^¢]/.test(text) ||
  (text.length <= 3 &&
    confidence < MIN_CONFIDENCE &&
    !/\d|^[A-Z]{3}|^[ap]m$|^[AP]M$/.test(text));

/** Joins the words of one line. Returns '' where they are more likely a graphic than text. */
export function joinWords(allWords: readonly RecognizedWord[]): string {
  const words = dropRightWhile(
    dropWhile(allWords, isIconReading),
    isIconReading,
  );
  const text = words.map(word => word.text).join(' ');
  const meanConfidence =
    sumBy(words, word => word.confidence * word.text.length) /
    sumBy(words, word => word.text.length);
  const isShort = text.length <= 3 && !/\d|^[A-Z]{3}/.test(text);
  const isText = isShort
    ? meanConfidence >= MIN_SHORT_TEXT_CONFIDENCE && !/^\p{Ll}$/u.test(text)
    : meanConfidence >= MIN_CONFIDENCE;
  // Capital and small letters of one shape, as in the gate "C7", split the confidence between them.
  if (/^[cosuvwxz]\d+$/i.test(text) && meanConfidence >= MIN_CODE_CONFIDENCE)
    return text.toUpperCase();
  if (!isText) return '';
  return CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}
