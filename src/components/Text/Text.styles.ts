import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../theme/typography';
import { createStylesHook } from '../../theme/useTheme';

export const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // Right-to-left content keeps its direction, but lines up with the labels around it.
  base: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
});

/** Registered styles are much cheaper to render than inline ones. */
export const useColorStyles = createStylesHook(({ colors }) =>
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);
