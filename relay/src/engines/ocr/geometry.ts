/** A rectangle in pixels. `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const getWidth = (box: Box) => box.right - box.left;
export const getHeight = (box: Box) => box.bottom - box.top;
export const getAspectRatio = (box: Box) => getWidth(box) / getHeight(box);
export const getCenterX = (box: Box) => (box.left + box.right) / 2;
export const getCenterY = (box: Box) => (box.top + box.bottom) / 2;

/** Negative when the horizontal extents overlap. */
export const getGapX = (a: Box, b: Box) =>
  Math.max(a.left, b.left) - Math.min(a.right, b.right);

/** Negative when the vertical extents overlap. */
export const getGapY = (a: Box, b: Box) =>
  Math.max(a.top, b.top) - Math.min(a.bottom, b.bottom);

export const isSameRow = (a: Box, b: Box) =>
  -getGapY(a, b) >= Math.min(getHeight(a), getHeight(b)) / 2;

export const containsBox = (outer: Box, inner: Box) =>
  outer.left <= inner.left &&
  outer.top <= inner.top &&
  outer.right >= inner.right &&
  outer.bottom >= inner.bottom;

export function uniteBoxes(boxes: readonly Box[]): Box {
  const union = { left: Infinity, top: Infinity, right: 0, bottom: 0 };
  for (const box of boxes) {
    union.left = Math.min(union.left, box.left);
    union.top = Math.min(union.top, box.top);
    union.right = Math.max(union.right, box.right);
    union.bottom = Math.max(union.bottom, box.bottom);
  }
  return union;
}
