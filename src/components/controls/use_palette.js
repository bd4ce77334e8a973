import {useColorScheme} from 'react-native';
import {PALETTES} from '../../utils/theme';

/** The theme's colours for the system's current light or dark mode. */
export default function usePalette() {
  return useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
}
