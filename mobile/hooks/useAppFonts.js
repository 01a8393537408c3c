import { AdventPro_600SemiBold } from '@expo-google-fonts/advent-pro/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { fonts } from '../theme';

/** True once the bundled fonts have loaded, or failed to. */
export function useAppFonts() {
  const [loaded, error] = useFonts({ [fonts.wordmark]: AdventPro_600SemiBold, ...Ionicons.font });
  return loaded || Boolean(error);
}
