import { StyleSheet } from 'react-native';
import { RADII, TOUCH_TARGET } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';

export const CELL_GAP = 8;

export const useStyles = createStylesHook(({ colors }) => ({
  monthHeading: { minHeight: TOUCH_TARGET, alignContent: 'center' },
  row: { paddingBottom: CELL_GAP },
  dimmed: { opacity: 0.45 },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 4,
    borderRadius: RADII.tile,
    borderWidth: 3,
    borderColor: 'transparent',
  },
  selectedOverlay: { borderColor: colors.primary },
  markedOverlay: { alignItems: 'center', paddingHorizontal: 0 },
}));
