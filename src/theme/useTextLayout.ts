import { createContext, use } from 'react';

/** Text stops growing at this multiple of its size. */
export const MAX_FONT_SCALE = 2;

const COMPACT_WIDTH = 370;
const LARGE_FONT_SCALE = 1.3;

export function createTextLayout(windowWidth: number, systemFontScale: number) {
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    fontScale,
    /** True when a line holds few characters, because the window is narrow or the text is large. */
    isCompact: windowWidth / fontScale < COMPACT_WIDTH,
    isLargeText: fontScale > LARGE_FONT_SCALE,
  };
}

export const TextLayoutContext = createContext(
  createTextLayout(COMPACT_WIDTH, 1),
);

/** Tells a layout how much room its text takes. */
export function useTextLayout() {
  return use(TextLayoutContext);
}
