import { dropRightWhile, dropWhile, sumBy } from 'es-toolkit';

export interface RecognizedWord {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

const MIN_CONFIDENCE = 50;
const HIGH_CONFIDENCE = 80;

/** Tesseract's systematic confusions in sans-serif type. */
const CORRECTIONS: [RegExp, string][] = [
  [/[‘’]/g, "'"],
  [/(?<=^| )[|l](?= \p{Ll}|'(?:m|ll|ve|d)\b)/gu, 'I'],
  [/(?<=^| )[ij](?=\p{Lu}\p{Ll}[^!.]*!)/gu, '¡'],
  [/\bEI\b/g, 'El'],
  [/\(@(?=\w)/g, '@'],
  [/^(\d+) ?x (?=\p{L})/u, '$1 × '],
  [/(?<=^1| 1)(?=to\b|[a-z]{3})/g, ' '],
  [/(?<=[\d:])O(?=[\d:])|\bO(?=\d\b)/g, '0'],
  [/[-–—]{2,}|—/g, '–'],
  [/(?<=\w) [-–](?=\d+:)/g, ' – '],
];

const isIconReading = ({ text, confidence }: RecognizedWord) =>
  !/[\p{L}\d\p{Sc}&?!]/u.test(text) ||
  /[©®™<>{}\\~^¢]/.test(text) ||
  (text.length <= 2 && confidence < 60 && !/\d|^[ap]m$/i.test(text)) ||
  (text.length <= 5 && confidence < 5);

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
  const isText =
    text.length > 3 || /^\p{L}\d+$/u.test(text)
      ? meanConfidence >= (/\d/.test(text) ? 0.8 : 1) * MIN_CONFIDENCE ||
        words.some(
          word => word.text.length > 3 && word.confidence >= HIGH_CONFIDENCE,
        )
      : meanConfidence >= HIGH_CONFIDENCE &&
        /\d|^\p{Lu}\p{L}|^\p{Ll}{2}/u.test(text);
  if (!isText) return '';
  return CORRECTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    /^\p{L}\d+$/u.test(text) ? text.toUpperCase() : text,
  );
}
