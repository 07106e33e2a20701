import { StyleSheet } from 'react-native';
import { COLORS, type Colors } from './colors';

/** A tone is a fill and the text color that is readable on it. */
function createTone(
  background: string,
  foreground: string,
  borderColor = background,
) {
  const styles = StyleSheet.create({
    fill: { backgroundColor: background, borderColor },
    text: { color: foreground },
  });
  return { background, foreground, styles };
}

/** Tailwind's 100, 800, 950 and 200 shades. */
const HUE_SHADES = {
  amber: ['#FEF3C7', '#92400E', '#451A03', '#FDE68A'],
  sky: ['#E0F2FE', '#075985', '#082F49', '#BAE6FD'],
  indigo: ['#E0E7FF', '#3730A3', '#1E1B4B', '#C7D2FE'],
  rose: ['#FFE4E6', '#9F1239', '#4C0519', '#FECDD3'],
  violet: ['#EDE9FE', '#5B21B6', '#2E1065', '#DDD6FE'],
  orange: ['#FFEDD5', '#9A3412', '#431407', '#FED7AA'],
  teal: ['#CCFBF1', '#115E59', '#042F2E', '#99F6E4'],
} as const;

export function createTones(colors: Colors, isDark: boolean) {
  const createHueTone = (hue: keyof typeof HUE_SHADES) => {
    const [shade100, shade800, shade950, shade200] = HUE_SHADES[hue];
    return isDark
      ? createTone(shade950, shade200)
      : createTone(shade100, shade800);
  };
  return {
    brand: createTone(COLORS.light.primary, COLORS.light.onPrimary),
    plain: createTone(colors.surface, colors.text, colors.border),
    neutral: createTone(colors.inset, colors.secondaryText),
    positive: createTone(colors.tint, colors.onTint),
    warning: createTone(colors.warning, colors.onWarning),
    error: createTone(colors.errorTint, colors.error),
    amber: createHueTone('amber'),
    sky: createHueTone('sky'),
    indigo: createHueTone('indigo'),
    rose: createHueTone('rose'),
    violet: createHueTone('violet'),
    orange: createHueTone('orange'),
    teal: createHueTone('teal'),
    gray: isDark
      ? createTone('#1F2937', '#E5E7EB')
      : createTone('#F3F4F6', '#1F2937'),
  };
}

export type ToneName = keyof ReturnType<typeof createTones>;
