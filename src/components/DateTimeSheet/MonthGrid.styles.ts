import { RADII, TOUCH_TARGET } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  // Seven touch targets need most of the gutters on a 320 px screen.
  grid: { marginHorizontal: -14 },
  weekdays: { paddingVertical: 6 },
  day: { flex: 1, minHeight: TOUCH_TARGET, borderRadius: RADII.tile },
  today: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary },
}));
