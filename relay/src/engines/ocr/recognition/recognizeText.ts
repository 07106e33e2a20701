import { minBy, partition } from 'es-toolkit';
import { type Box, containsBox, getHeight, getWidth } from '../geometry';
import { detectLanguage, type Language } from '../language';
import { decodeGrayscale } from './bitmap';
import { findLineShapes, type LineShape } from './findLineShapes';
import { joinWords, type RecognizedWord } from './joinWords';
import { locateSheetBox, renderLineSheet } from './lineSheet';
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

type PositionedWord = RecognizedWord & { left: number; height: number };

/** Returns the text of `shape`. A time in smaller type at its end becomes a line of its own. */
function assembleLines(shape: LineShape, words: PositionedWord[]) {
  const timeLeft =
    words
      .slice(1)
      .slice(-3)
      .find(
        ({ text, height }) =>
          /^\d\d?[:.]?\d\d/.test(text) && height < 0.82 * shape.size,
      )?.left ?? shape.right;
  const separators = shape.separators.map(({ left }) => ({
    text: '·',
    confidence: 50,
    left,
  }));
  const [textWords, timeWords] = partition(
    [...words, ...separators].sort((a, b) => a.left - b.left),
    ({ left }) => left < timeLeft,
  );
  return [
    { ...shape, right: timeLeft, text: joinWords(textWords) },
    {
      ...shape,
      left: timeLeft,
      size: 0.7 * shape.size,
      text: joinWords(timeWords),
    },
  ].filter(({ text }) => text);
}

/** Reads `image` with the model of `expectedLanguage`, and again if the text is in another language. */
export async function recognizeText(
  image: Buffer,
  expectedLanguage: Language,
  pool: Pick<TesseractPool, 'recognizeWords'>,
): Promise<RecognizedText> {
  const { ink, panels } = separateInk(await decodeGrayscale(image));
  const bounds = { left: 0, top: 0, right: ink.width, bottom: ink.height };
  // Struck-through text is a completed task or an old price.
  const shapes = findLineShapes(ink).filter(shape => !shape.isStruckThrough);
  if (shapes.length === 0)
    return { bounds, lines: [], language: expectedLanguage };

  const sheet = renderLineSheet(ink, shapes);
  let sheetWords = await pool.recognizeWords(sheet, expectedLanguage);
  const language = detectLanguage(
    sheetWords.map(({ text }) => text).join(' '),
    expectedLanguage,
  );
  if (language !== expectedLanguage)
    sheetWords = await pool.recognizeWords(sheet, language);

  const words = sheetWords.flatMap(({ text, confidence, bbox }) => {
    const box = {
      left: bbox.x0,
      top: bbox.y0,
      right: bbox.x1,
      bottom: bbox.y1,
    };
    const position = locateSheetBox(box, shapes);
    return position ? { text, confidence, ...position } : [];
  });
  const findPanel = (line: Box) =>
    minBy(
      panels.filter(panel => containsBox(panel, line)),
      panel => getWidth(panel) * getHeight(panel),
    ) ?? bounds;
  const lines = shapes
    .flatMap(shape =>
      assembleLines(
        shape,
        words.filter(({ line }) => line === shape),
      ),
    )
    .map(line => ({ ...line, panel: findPanel(line) }));
  return { bounds, lines, language };
}
