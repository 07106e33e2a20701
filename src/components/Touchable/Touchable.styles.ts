import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../../theme/metrics';

export const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
});
