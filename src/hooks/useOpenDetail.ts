import { useNavigation } from '@react-navigation/native';

export function useOpenDetail(screenshotId: string): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Detail', { screenshotId });
}
