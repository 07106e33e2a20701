import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics';

export const styles = StyleSheet.create({
  notice: { justifyContent: 'flex-end', padding: 14, borderRadius: RADII.row },
  actions: { justifyContent: 'flex-end', maxWidth: '100%' },
});
