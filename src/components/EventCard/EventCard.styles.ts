import { GAP, RADII } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  card: {
    padding: GAP,
    borderRadius: RADII.inset,
    backgroundColor: colors.inset,
  },
  locked: { pointerEvents: 'box-only' },
  mainAction: { flexGrow: 1 },
  otherActions: { marginLeft: 'auto' },
}));
