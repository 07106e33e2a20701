import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ButtonProps } from '../components/Button/Button';

export function useAddScreenshotsAction(): ButtonProps {
  const navigation = useNavigation();
  return {
    label: 'Add screenshots',
    icon: Plus,
    onPress: () => navigation.navigate('Picker'),
  };
}
