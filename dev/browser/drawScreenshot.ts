import { createWhiteCanvas } from './canvasImagePreparer';

const WIDTH = 390;
const HEIGHT = 844;
const PIXEL_RATIO = 3;
const MARGIN = 24;
const LINE_HEIGHT = 34;

/** The title and lines of each note. Their dates are relative, so they suit any clock. */
const NOTES = [
  [
    'Lunch with Noor',
    'Tomorrow at 12:30 PM',
    'Fig Tree Kitchen, 18 Mill Street',
    'Remember to book a table',
  ],
  [
    'Bike service',
    'Saturday at 10:00 AM',
    'Spoke Works, 240 Canal Road',
    'Bring the spare key',
  ],
  [
    'Piano lesson',
    'Tuesday at 5:15 PM',
    'Aria Studio, 7 Linden Avenue',
    'Remember to print the sheet music',
  ],
];

/** Draws a screenshot of a notes app. Consecutive values of `sequenceNumber` give different notes. */
export async function drawScreenshot(sequenceNumber: number): Promise<File> {
  const [title = '', ...lines] = NOTES[sequenceNumber % NOTES.length] ?? [];
  const context = createWhiteCanvas(WIDTH * PIXEL_RATIO, HEIGHT * PIXEL_RATIO);
  context.scale(PIXEL_RATIO, PIXEL_RATIO);

  context.fillStyle = '#FEF3C7';
  context.fillRect(0, 0, WIDTH, 170);
  context.fillStyle = '#111827';
  context.font = '32px PlusJakartaSans-ExtraBold';
  context.fillText(title, MARGIN, 136);
  context.font = '19px PlusJakartaSans-Medium';
  context.wordSpacing = '3px';
  lines.forEach((line, index) =>
    context.fillText(line, MARGIN, 220 + index * LINE_HEIGHT),
  );

  return new File([await context.canvas.convertToBlob()], `${title}.png`);
}
