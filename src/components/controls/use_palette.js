import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';
import {PALETTES} from '../../utils/theme';

/** A palette that holds within it, whatever the system's mode. */
export const PaletteContext = createContext(null);

/** The colours of the system's light or dark mode. */
export default function usePalette() {
  const system = useColorScheme() === 'dark' ? PALETTES.dark : PALETTES.light;
  return useContext(PaletteContext) ?? system;
}
