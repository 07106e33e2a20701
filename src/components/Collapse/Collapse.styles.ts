import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  collapsing: { overflow: 'hidden', pointerEvents: 'none' },
});
