import {createContext, useContext} from 'react';
import {useColorScheme} from 'react-native';

import {DARK_PALETTE, LIGHT_PALETTE} from './palette';

const PaletteContext = createContext(LIGHT_PALETTE);

export const usePalette = () => useContext(PaletteContext);

/** `theme` is "system", "light" or "dark". */
const ThemeProvider = ({theme = 'system', children}) => {
  const systemScheme = useColorScheme();
  const scheme = theme === 'system' ? systemScheme : theme;

  return (
    <PaletteContext value={scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
};

export default ThemeProvider;
