import { StyleSheet } from 'react-native';
import { GAP, GUTTER } from '../../theme/metrics';

export const styles = StyleSheet.create({
  block: { paddingHorizontal: GUTTER, paddingBottom: GAP },
  listRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: 10,
  },
  heroAction: { marginTop: 4 },
  checklist: { paddingHorizontal: GUTTER },
  tasks: { marginVertical: -6 },
  pastEvent: { paddingBottom: GAP },
  // The Done button's touch target is taller than the chips beside it.
  cardHeader: { marginTop: -7 },
  ringLabel: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
