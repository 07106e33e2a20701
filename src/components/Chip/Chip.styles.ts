import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics';

export const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: RADII.tile,
  },
  large: { paddingHorizontal: 11, paddingVertical: 7, borderRadius: RADII.row },
});
