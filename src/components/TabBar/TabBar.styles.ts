import { FLOATING_SHADOW, RADII, TAB_BAR_HEIGHT } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

const ADD_BUTTON_SIZE = 52;

export const useStyles = createStylesHook(({ colors }) => ({
  // Fades out the content that scrolls beneath the bar, which keeps it off the home bar.
  underlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
    boxShadow: `0 0 20px 28px ${colors.background}`,
  },
  bar: {
    position: 'absolute',
    left: 16,
    right: 16,
    height: TAB_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  tabs: { flexDirection: 'row', alignSelf: 'stretch' },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  badge: {
    position: 'absolute',
    top: 1,
    left: '54%',
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
  addButtonSpace: { width: ADD_BUTTON_SIZE + 8 },
  addButton: {
    position: 'absolute',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: RADII.round,
    backgroundColor: colors.primary,
  },
}));
