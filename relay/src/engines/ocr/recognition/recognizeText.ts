import { minBy, takeWhile } from 'es-toolkit';
import { type Box, containsBox, getHeight, getWidth } from '../geometry';
import { detectLanguage, type Language } from '../language';
import { decodeGrayscale } from './bitmap';
import { findLineShapes, type LineShape } from './findLineShapes';
import { joinWords } from './joinWords';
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

/** Drops struck-through text, which is a completed task or an old price, and text past the limits. */
function selectShapes(shapes: LineShape[]): LineShape[] {
  let textLength = 0;
  return takeWhile(
    shapes.filter(shape => !shape.isStruckThrough).slice(0, MAX_LINE_COUNT),
    shape => (textLength += getWidth(shape) / shape.size) <= MAX_TEXT_LENGTH,
  );
}

/** Reads `image` with the model of `expectedLanguage`, and again if the text is in another language. */
export async function recognizeText(
  image: Buffer,
  expectedLanguage: Language,
  pool: TesseractPool,
): Promise<RecognizedText> {
  const grayscale = await decodeGrayscale(image);
  const { ink, panels } = separateInk(grayscale);
  const bounds = { left: 0, top: 0, right: ink.width, bottom: ink.height };
  const shapes = selectShapes(findLineShapes(ink));
  if (shapes.length === 0)
    return { bounds, lines: [], language: expectedLanguage };

  for (const shape of shapes) removeOutline(shape, grayscale, ink);
  const sheet = renderLineSheet(ink, shapes);
  let sheetWords = await pool.recognizeWords(sheet.image, expectedLanguage);
  const language = detectLanguage(
    sheetWords.map(({ text }) => text).join(' '),
    expectedLanguage,
  );
  if (language !== expectedLanguage)
    sheetWords = await pool.recognizeWords(sheet.image, language);

  const words = sheetWords.map(word => ({
    ...word,
    ...sheet.locateBox(word),
  }));
  const readLine = (shape: LineShape) =>
    joinWords(
      [
        ...words.filter(({ line }) => line === shape),
        ...shape.separators.map(dot => ({
          ...dot,
          text: '·',
          confidence: 100,
        })),
      ].sort((a, b) => a.left - b.left),
    );
  const findPanel = (line: Box) =>
    minBy(
      panels.filter(panel => containsBox(panel, line)),
      panel => getWidth(panel) * getHeight(panel),
    ) ?? bounds;
  const lines = shapes
    .map(shape => ({
      ...shape,
      text: readLine(shape),
      panel: findPanel(shape),
    }))
    .filter(({ text }) => text);
  return { bounds, lines, language };
}
