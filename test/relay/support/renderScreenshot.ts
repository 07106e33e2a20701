import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

const FONT_FILE = path.resolve(
  __dirname,
  '../../../assets/fonts/PlusJakartaSans-Medium.ttf',
);
const WIDTH = 720;
const HEIGHT = 1560;
const MARGIN = 32;
const BUBBLE_PADDING = 20;

const STYLES = {
  heading: { fontSize: 50, color: '#111111', gapBelow: 40 },
  body: { fontSize: 31, color: '#111111', gapBelow: 44 },
  label: { fontSize: 23, color: '#666666', gapBelow: 16 },
};

/** SVG shapes, relative to a row whose text starts at x = 64. */
const GRAPHICS = {
  emptyCheckbox:
    '<rect y="-5" width="34" height="34" rx="5" stroke="#555" stroke-width="4" fill="none"/>',
  filledCheckbox: '<rect y="-5" width="38" height="38" rx="5" fill="#555"/>',
  avatar: '<circle cx="14" cy="34" r="34" fill="#b4532a"/>',
  accentBar: '<rect x="40" width="8" height="70" fill="#1976d2"/>',
  outline:
    '<rect x="44" y="-18" width="420" height="104" rx="8" stroke="#555" stroke-width="3" fill="none"/>',
};

interface Row {
  /** Several cells divide the width equally. */
  cells: string[];
  style?: keyof typeof STYLES;
  bubbleSide?: 'left' | 'right';
  graphic?: keyof typeof GRAPHICS;
}

/** A string is a row of body text, and an array of strings a row of several cells. */
export type RowInput = Row | string | string[];

export const createHeading = (text: string): Row => ({
  cells: [text],
  style: 'heading',
});

export const createLabels = (...cells: string[]): Row => ({
  cells,
  style: 'label',
});

export const createListItem = (graphic: Row['graphic'], text: string): Row => ({
  cells: [text],
  graphic,
});

/** The bubbles alternate between the two sides. */
export const createMessages = (...texts: string[]) =>
  texts.map((text, index): Row => ({
    cells: [text],
    bubbleSide: index % 2 ? 'right' : 'left',
  }));

function renderText(text: string, { style = 'body', bubbleSide }: Row) {
  const { fontSize, color } = STYLES[style];
  return sharp({
    text: {
      // This font's space is half as wide as that of the system fonts of phones.
      text: `<span foreground="${color}">${text.replaceAll(' ', '  ')}</span>`,
      font: `Plus Jakarta Sans Medium ${fontSize}`,
      fontfile: FONT_FILE,
      width: bubbleSide ? 480 : WIDTH - 2 * MARGIN,
      rgba: true,
    },
  })
    .png()
    .toBuffer({ resolveWithObject: true });
}

/** Renders `rows` from top to bottom as the PNG of a phone screen. */
export async function renderScreenshot(rows: RowInput[]): Promise<Buffer> {
  const shapes: string[] = [];
  const texts: OverlayOptions[] = [];
  let top = 140;
  for (const input of rows) {
    const row: Row =
      typeof input === 'string' || Array.isArray(input)
        ? { cells: [input].flat() }
        : input;
    const padding = row.bubbleSide ? BUBBLE_PADDING : 0;
    let rowHeight = 0;
    for (const [index, cell] of row.cells.entries()) {
      const { data, info } = await renderText(cell, row);
      const [width, height] = [
        info.width + 2 * padding,
        info.height + 2 * padding,
      ];
      const left =
        row.bubbleSide === 'right'
          ? WIDTH - MARGIN - width
          : MARGIN +
            Math.round((index * (WIDTH - 2 * MARGIN)) / row.cells.length);
      if (row.bubbleSide)
        shapes.push(
          `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="20" fill="#d5e3f7"/>`,
        );
      if (row.graphic)
        shapes.push(
          `<g transform="translate(${left} ${top})">${GRAPHICS[row.graphic]}</g>`,
        );
      texts.push({
        input: data,
        left: left + (row.graphic ? 64 : padding),
        top: top + padding,
      });
      rowHeight = Math.max(rowHeight, height);
    }
    top += rowHeight + STYLES[row.style ?? 'body'].gapBelow;
  }

  const background = `<svg width="${WIDTH}" height="${HEIGHT}"><rect width="100%" height="100%" fill="white"/>${shapes.join('')}</svg>`;
  return sharp(Buffer.from(background)).composite(texts).png().toBuffer();
}
