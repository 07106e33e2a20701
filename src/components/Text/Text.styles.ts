import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../theme/typography';

export const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  // Right-to-left content keeps its direction, but lines up with the labels around it.
  base: { flexShrink: 1, maxWidth: '100%', textAlign: 'left' },
  centered: { textAlign: 'center' },
});
