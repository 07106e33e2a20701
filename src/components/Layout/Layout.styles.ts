import { GUTTER } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  fill: { flexGrow: 1, flexShrink: 1 },
  gutters: { paddingHorizontal: GUTTER },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colors.border },
}));
