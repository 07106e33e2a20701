import { RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    maxWidth: '100%',
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADII.hero,
  },
  large: { minHeight: 54 },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: colors.primary },
  tint: { backgroundColor: colors.tint },
  outline: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.border,
  },
  destructive: { backgroundColor: colors.error },
  link: { paddingHorizontal: 0, gap: 4 },
  subtle: { paddingHorizontal: 0 },
}));
