import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  label: { maxWidth: '100%' },
});
