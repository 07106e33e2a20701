import { StyleSheet } from 'react-native';
import { TYPOGRAPHY } from '../../theme/typography';

export const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  base: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
