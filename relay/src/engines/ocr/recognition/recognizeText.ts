import { minBy, sortBy } from 'es-toolkit';
import { type Box, containsBox, getHeight, getWidth } from '../geometry';
import { detectLanguage, type Language } from '../language';
import { joinTexts } from '../text';
import { decodeGrayscale } from './bitmap';
import { findLineShapes } from './findLineShapes';
import { joinWords } from './joinWords';
import type { LineShape } from './measureLine';
import { removeOutline } from './removeOutline';
import { renderLineSheet } from './renderLineSheet';
import { separateInk } from './separateInk';
import type { TesseractPool } from './TesseractPool';

export interface TextLine extends LineShape {
  text: string;
  /** The card, bubble, button or page on which the line lies. Compared by identity. */
  panel: Box;
}

export interface RecognizedText {
  bounds: Box;
  lines: TextLine[];
  language: Language;
}

// These bound the time of one Tesseract job, which cannot be aborted.
const MAX_LINE_COUNT = 150;
/** In multiples of the text size: about 7,000 characters. */
const MAX_TEXT_LENGTH = 5000;

/** Reads `image` with the model of `expectedLanguage`, and again if the text is in another language. */
export async function recognizeText(
  image: Buffer,
  expectedLanguage: Language,
  pool: TesseractPool,
): Promise<RecognizedText> {
  const grayscale = await decodeGrayscale(image);
  const { ink, panels } = separateInk(grayscale);
  const bounds = { left: 0, top: 0, right: ink.width, bottom: ink.height };
  let length = 0;
  // Struck-through text is a completed task or an old price.
  const shapes = findLineShapes(ink)
    .filter(line => !line.isStruckThrough)
    .filter(line => (length += getWidth(line) / line.size) <= MAX_TEXT_LENGTH)
    .slice(0, MAX_LINE_COUNT);
  if (!shapes[0]) return { bounds, lines: [], language: expectedLanguage };

  for (const shape of shapes) removeOutline(shape, grayscale, ink);
  const sheet = renderLineSheet(ink, shapes);
  let sheetWords = await pool.recognizeWords(sheet.image, expectedLanguage);
  const language = detectLanguage(joinTexts(sheetWords), expectedLanguage);
  if (language !== expectedLanguage)
    sheetWords = await pool.recognizeWords(sheet.image, language);

  const words = sheetWords.map(word => ({ ...word, ...sheet.locateBox(word) }));
  const lines = shapes.map(shape => {
    const lineWords = [
      ...words.filter(({ line }) => line === shape),
      ...shape.separators.map(dot => ({ ...dot, text: '·', confidence: 100 })),
    ];
    const enclosingPanels = panels.filter(box => containsBox(box, shape));
    const panel = minBy(enclosingPanels, getHeight) ?? bounds;
    return { ...shape, ...joinWords(sortBy(lineWords, ['left'])), panel };
  });
  return { bounds, lines: lines.filter(({ text }) => text), language };
}
