import { CARD_SHADOW, GAP, GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    marginHorizontal: GUTTER,
    marginBottom: GAP,
    padding: GAP,
    borderRadius: RADII.row,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  date: { maxWidth: '40%', textAlign: 'right' },
  chips: { marginTop: 6 },
  match: { color: colors.onTint, backgroundColor: colors.tint },
}));
