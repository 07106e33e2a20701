import { createStylesHook } from '../../theme/useTheme';

export const TOOLBAR_HEIGHT = 64;

export const useStyles = createStylesHook(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.inset },
  toolbar: { height: TOOLBAR_HEIGHT },
  canvas: { flex: 1, overflow: 'hidden' },
}));
