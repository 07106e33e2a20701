import { FLOATING_SHADOW, GAP, GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    justifyContent: 'flex-end',
    marginHorizontal: GUTTER,
    paddingHorizontal: 18,
    paddingVertical: 4,
    borderRadius: RADII.inset,
    backgroundColor: colors.inverse,
    boxShadow: FLOATING_SHADOW,
  },
  message: { paddingVertical: GAP },
  action: { paddingLeft: GAP },
}));
