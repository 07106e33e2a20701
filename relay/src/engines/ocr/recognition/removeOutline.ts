import { getCenterY, getWidth } from '../geometry';
import type { Bitmap } from './bitmap';
import type { LineShape } from './measureLine';

const isWhite = (level: number) => level >= 215;
const isBlack = (level: number) => level <= 50;

/** Erases from `ink` the black outline of a white caption, since both differ from the picture behind them. */
export function removeOutline(line: LineShape, image: Bitmap, ink: Bitmap) {
  const { left, right, contrast } = line;
  const getRow = ({ pixels, width }: Bitmap, y: number) =>
    pixels.subarray(y * width + left, y * width + right);
  const middle = Math.floor(getCenterY(line));
  const inkRow = getRow(ink, middle);
  const isInk = (_: number, x: number) => (inkRow[x] ?? 0) > contrast / 3;
  const levels = getRow(image, middle).filter(isInk);
  const counts = [isWhite, isBlack].map(test => levels.filter(test).length);
  if (Math.min(...counts) < 0.12 * getWidth(line)) return;
  const getFillInk = (level: number) => (isWhite(level) ? contrast : 0);
  for (let y = line.top; y < line.bottom; y++)
    getRow(ink, y).set(getRow(image, y).map(getFillInk));
}
