import { CARD_PADDING, GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  hero: {
    paddingHorizontal: GUTTER,
    paddingVertical: CARD_PADDING,
    borderRadius: RADII.hero,
    backgroundColor: colors.tint,
  },
  content: { maxWidth: '100%' },
}));
