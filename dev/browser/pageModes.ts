/** Shows only the phone's screen, on the device of the parent document. */
export const APP_FRAME_QUERY = '?app';

/** Opens the device without launching the app, so that a test can seed its storage. */
export const SEED_QUERY = '?seed';

/** In a window narrower than this many CSS pixels, the app fills the top document. */
export const MIN_WIDE_PAGE_WIDTH = 800;
