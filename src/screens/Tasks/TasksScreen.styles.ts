import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ groupLabel: { paddingTop: 10 } });
