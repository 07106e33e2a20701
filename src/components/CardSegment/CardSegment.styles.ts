import {
  CARD_PADDING,
  CARD_SHADOW,
  GAP,
  GUTTER,
  RADII,
} from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

/** Moves the surface's corners and end shadows outside the clip, where the card continues. */
const OVERHANG = -2 * RADII.card;
const END_PADDING = 6;

export const useStyles = createStylesHook(({ colors }) => ({
  clip: { overflow: 'hidden', paddingHorizontal: GUTTER + CARD_PADDING },
  firstClip: { paddingTop: END_PADDING },
  lastClip: { paddingBottom: END_PADDING + GAP },
  surface: {
    position: 'absolute',
    top: OVERHANG,
    bottom: OVERHANG,
    left: GUTTER,
    right: GUTTER,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  firstSurface: { top: 0 },
  lastSurface: { bottom: GAP },
}));
