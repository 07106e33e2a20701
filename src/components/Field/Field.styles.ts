import { GAP, RADII } from '../../theme/metrics';
import { TYPOGRAPHY } from '../../theme/typography';
import { createStylesHook } from '../../theme/useTheme';

const VERTICAL_PADDING = 7;
/** The input extends over its label, so that a tap anywhere in the field focuses it. */
const LABEL_OVERLAP = TYPOGRAPHY.caption.lineHeight + VERTICAL_PADDING;

export const useStyles = createStylesHook(({ colors }) => ({
  field: {
    paddingHorizontal: GAP,
    paddingVertical: VERTICAL_PADDING,
    borderRadius: RADII.inset,
    borderWidth: 2,
    borderColor: colors.inset,
    backgroundColor: colors.inset,
  },
  textField: { paddingBottom: 0 },
  selectContainer: { flexGrow: 1, maxWidth: '100%' },
  focused: { borderColor: colors.primary },
  uncertain: { borderColor: colors.onWarning, backgroundColor: colors.warning },
  invalid: { borderColor: colors.error },
  input: {
    fontFamily: TYPOGRAPHY.rowTitle.fontFamily,
    fontSize: TYPOGRAPHY.rowTitle.fontSize,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: VERTICAL_PADDING,
    paddingHorizontal: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  emptyInput: { fontFamily: TYPOGRAPHY.body.fontFamily },
  message: { paddingHorizontal: GAP, paddingVertical: 4 },
}));
