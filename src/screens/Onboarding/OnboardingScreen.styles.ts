import { GAP, GUTTER, RADII, TOUCH_TARGET } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  header: { minHeight: TOUCH_TARGET + 2 * GAP, alignContent: 'center' },
  page: { height: '100%' },
  panel: {
    flexGrow: 1,
    gap: GAP,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  illustration: {
    flex: 1,
    minHeight: 150,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    marginBottom: GAP,
    borderRadius: RADII.hero,
    backgroundColor: colors.tint,
  },
  // The minimum height fits the longest copy, so that the illustrations share one size.
  copy: { gap: GAP, minHeight: 180 },
  title: { maxWidth: 280 },
  dots: { justifyContent: 'center', paddingBottom: GAP },
  dot: {
    width: 8,
    height: 8,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  currentDot: { width: 24, backgroundColor: colors.primary },
}));
