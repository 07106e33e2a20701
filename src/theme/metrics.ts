export const GUTTER = 20;
export const GAP = 12;
export const CARD_PADDING = 16;
export const TOUCH_TARGET = 44;

export const RADII = {
  hero: 28,
  card: 24,
  row: 20,
  inset: 18,
  tile: 14,
  round: 999,
};

export const CARD_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.05)';
export const FLOATING_SHADOW = '0 8px 20px rgba(0, 0, 0, 0.14)';

export const TAB_BAR_HEIGHT = 70;
export const TRANSITION_MS = 220;

/** Returns the distance from the bottom of the screen to a bar that floats above the home bar. */
export function getBottomMargin(bottomInset: number): number {
  return Math.max(bottomInset, GAP);
}
