import { CARD_PADDING, GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    padding: GUTTER,
    borderRadius: RADII.hero,
    backgroundColor: colors.tint,
  },
  option: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 14,
    borderRadius: RADII.row,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedOption: { borderColor: colors.primary },
}));
