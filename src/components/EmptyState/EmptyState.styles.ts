import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  container: { paddingTop: 88, paddingBottom: 24 },
  text: { width: '100%', maxWidth: 310 },
});
