import { AdventPro_600SemiBold } from '@expo-google-fonts/advent-pro/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import inter from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';
import { Asset } from 'expo-asset';
import { fonts } from '../theme';

function addFont(family, file, descriptors) {
  const source = `url("${Asset.fromModule(file).uri}")`;
  document.fonts.add(new FontFace(family, source, { display: 'swap', ...descriptors }));
}

addFont('Inter', inter, { weight: '100 900' });
addFont(fonts.wordmark, AdventPro_600SemiBold);
// Fetched while the user signs in, rather than when the first icon is needed.
Ionicons.loadFont().catch(() => {});

/** A browser draws at once and swaps each font in as it arrives. */
export const useAppFonts = () => true;
