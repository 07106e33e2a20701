import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

const TRACK_HEIGHT = 6;

export const useStyles = createStylesHook(({ colors }) => ({
  banner: { marginVertical: -8, paddingHorizontal: 4 },
  track: {
    flex: 1,
    minWidth: 24,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  progress: {
    height: TRACK_HEIGHT,
    minWidth: TRACK_HEIGHT,
    borderRadius: RADII.round,
    backgroundColor: colors.accent,
  },
}));
