import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const THUMB_TRAVEL = 20;

export const useStyles = createStylesHook(({ colors }) => ({
  track: {
    padding: 3,
    paddingRight: 3 + THUMB_TRAVEL,
    borderRadius: RADII.round,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: 24,
    height: 24,
    borderRadius: RADII.round,
    backgroundColor: colors.onInverse,
  },
}));
