import { GAP, GUTTER } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingBottom: GAP,
  },
  footer: { gap: 8, paddingHorizontal: GUTTER, paddingTop: GAP },
}));
