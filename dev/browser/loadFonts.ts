import { loadAsync } from 'expo-font';
import bold from '../../assets/fonts/PlusJakartaSans-Bold.ttf';
import extraBold from '../../assets/fonts/PlusJakartaSans-ExtraBold.ttf';
import medium from '../../assets/fonts/PlusJakartaSans-Medium.ttf';
import semiBold from '../../assets/fonts/PlusJakartaSans-SemiBold.ttf';

/** Registers the fonts under the names that they have as native assets on a phone. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    'PlusJakartaSans-Medium': medium,
    'PlusJakartaSans-SemiBold': semiBold,
    'PlusJakartaSans-Bold': bold,
    'PlusJakartaSans-ExtraBold': extraBold,
  });
}
