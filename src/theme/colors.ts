const lightColors = {
  background: '#F9FAF9',
  surface: '#FFFFFF',
  inset: '#F3F6F4',
  primary: '#047857',
  onPrimary: '#FFFFFF',
  accent: '#10B981',
  tint: '#D1FAE5',
  onTint: '#065F46',
  text: '#111827',
  secondaryText: '#5B6472',
  border: '#E5E7EB',
  /** The outline of an unchecked control, at a contrast of 3:1. */
  controlBorder: '#858F9B',
  warning: '#FEF3C7',
  onWarning: '#92400E',
  error: '#B91C1C',
  onError: '#FFFFFF',
  errorTint: '#FEE2E2',
  backdrop: 'rgba(11, 17, 13, 0.5)',
  /** Toasts and controls over images are dark in both themes. */
  inverse: '#111827',
  onInverse: '#F9FAFB',
  inverseAccent: '#6EE7B7',
  inverseError: '#FCA5A5',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...lightColors,
  background: '#0B110D',
  surface: '#15201A',
  inset: '#1C2B23',
  primary: '#34D399',
  onPrimary: '#04281C',
  accent: '#34D399',
  tint: '#064E3B',
  onTint: '#A7F3D0',
  text: '#F9FAFB',
  secondaryText: '#9CA3AF',
  border: '#273F32',
  controlBorder: '#77857D',
  warning: '#3B2A0B',
  onWarning: '#FCD34D',
  error: '#F87171',
  onError: '#2A0707',
  errorTint: '#3A1414',
  backdrop: 'rgba(0, 0, 0, 0.65)',
  inverse: '#2B3D34',
};

export const COLORS = { light: lightColors, dark: darkColors };
