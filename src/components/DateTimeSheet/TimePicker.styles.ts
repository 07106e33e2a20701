import { RADII } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { createStylesHook } from '../../theme/useTheme';

const LABEL_HEIGHT = TYPOGRAPHY.caption.lineHeight;

export const useStyles = createStylesHook(({ colors }) => ({
  periods: { width: '100%', justifyContent: 'center' },
  stepper: {
    paddingVertical: 6,
    borderRadius: RADII.inset,
    backgroundColor: colors.inset,
  },
  input: {
    fontFamily: TYPOGRAPHY.headline.fontFamily,
    fontSize: TYPOGRAPHY.headline.fontSize,
    marginTop: -LABEL_HEIGHT,
    padding: 0,
    paddingTop: LABEL_HEIGHT,
    textAlign: 'center',
    color: colors.text,
  },
}));
