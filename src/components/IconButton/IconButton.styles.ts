import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  button: { alignItems: 'center', borderRadius: RADII.round },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  tint: { backgroundColor: colors.tint },
  plain: {},
}));
