import {createContext, useContext} from 'react';
import {PALETTES} from '../../utils/theme';

/** The root gives it the system's light or dark mode, and a screen may give its own. */
export const PaletteContext = createContext(PALETTES.light);

export default function usePalette() {
  return useContext(PaletteContext);
}
