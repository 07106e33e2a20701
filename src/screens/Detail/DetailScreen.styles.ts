import { CARD_SHADOW, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  zoomBadge: {
    position: 'absolute',
    right: 6,
    bottom: 6,
    padding: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.inverse,
  },
  category: { maxWidth: '100%', marginTop: -7 },
  keyPoint: { paddingVertical: 8 },
  eventFrame: {
    padding: RADII.card - RADII.inset,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
