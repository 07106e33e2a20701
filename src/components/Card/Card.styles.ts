import { CARD_PADDING, CARD_SHADOW, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  group: { paddingBottom: 10 },
  title: { marginBottom: 4 },
}));
