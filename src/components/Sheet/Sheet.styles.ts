import { GAP, GUTTER, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginTop: 10,
    borderRadius: RADII.round,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: GUTTER, paddingRight: 8, paddingVertical: 4 },
  content: { gap: 10, paddingHorizontal: GUTTER },
  footer: { gap: 4, paddingHorizontal: GUTTER, paddingTop: GAP },
}));
