import { StyleSheet } from 'react-native';
import { RADII } from '../../theme/metrics';

export const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: RADII.tile,
  },
  large: { paddingHorizontal: 11, paddingVertical: 6, borderRadius: RADII.row },
});
