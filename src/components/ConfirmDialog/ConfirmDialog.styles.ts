import { GAP, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 340,
    overflow: 'hidden',
    borderRadius: RADII.hero,
    backgroundColor: colors.surface,
  },
  content: { gap: 18, padding: 22, paddingBottom: GAP },
}));
