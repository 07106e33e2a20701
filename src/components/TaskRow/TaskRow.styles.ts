import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  // The negative margin aligns the circle, not its touch target, with the card's content.
  checkbox: { alignItems: 'center', marginLeft: -8 },
  summary: { flex: 1, paddingVertical: 10, paddingRight: 4 },
  action: { flexGrow: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
