import { StyleSheet } from 'react-native';
import { GAP } from '../../theme/metrics';

export const styles = StyleSheet.create({
  tabHeader: { paddingTop: 8 },
  titles: { maxWidth: '100%' },
  stackHeader: { paddingTop: 8, paddingBottom: GAP },
  titled: { justifyContent: 'space-between' },
  untitled: { justifyContent: 'flex-end' },
});
