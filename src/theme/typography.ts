import type { TextStyle } from 'react-native';

const FONT_FAMILIES = {
  500: 'PlusJakartaSans-Medium',
  600: 'PlusJakartaSans-SemiBold',
  700: 'PlusJakartaSans-Bold',
  800: 'PlusJakartaSans-ExtraBold',
};

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  weight: keyof typeof FONT_FAMILIES,
) {
  return { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight] };
}

export const TYPOGRAPHY = {
  title: { ...createTextStyle(28, 36, 800), letterSpacing: -0.5 },
  headline: { ...createTextStyle(23, 29, 800), letterSpacing: -0.3 },
  section: createTextStyle(20, 26, 800),
  cardTitle: createTextStyle(16, 22, 700),
  rowTitle: createTextStyle(15, 20, 700),
  lead: createTextStyle(16, 24, 500),
  body: createTextStyle(14, 20, 500),
  label: createTextStyle(14, 20, 700),
  detail: createTextStyle(13, 18, 500),
  caption: createTextStyle(12, 16, 500),
  chip: createTextStyle(12, 16, 700),
  tab: createTextStyle(11, 14, 600),
  groupLabel: {
    ...createTextStyle(13, 18, 800),
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
