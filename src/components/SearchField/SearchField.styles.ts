import { RADII, TOUCH_TARGET } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { createStylesHook } from '../../theme/useTheme';

export const useStyles = createStylesHook(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 8,
    minHeight: 48,
    paddingLeft: 16,
    paddingRight: 4,
    borderRadius: RADII.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  activeField: { flex: 1, borderWidth: 2, borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: 0,
    fontFamily: TYPOGRAPHY.lead.fontFamily,
    fontSize: TYPOGRAPHY.lead.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
