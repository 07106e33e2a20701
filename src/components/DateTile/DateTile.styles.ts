import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    alignItems: 'center',
    minWidth: 50,
    paddingHorizontal: 6,
    paddingVertical: 6,
    borderRadius: RADII.tile,
    backgroundColor: colors.surface,
  },
  month: { marginBottom: -2, letterSpacing: 0.4, textTransform: 'uppercase' },
}));
