import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { useStyles } from './CheckMark.styles';

/** The drawing of a checkbox or radio button. The enclosing control has the role and the state. */
export function CheckMark({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, isChecked && styles.checked]}>
      {isChecked && (
        <Icon glyph={Check} size={16} color="onPrimary" strokeWidth={3} />
      )}
    </View>
  );
}
