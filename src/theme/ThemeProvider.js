import {createContext, useContext, useEffect} from 'react';
import {Appearance, useColorScheme} from 'react-native';

import {DARK_PALETTE, LIGHT_PALETTE} from './palette';

const PaletteContext = createContext(LIGHT_PALETTE);

export const usePalette = () => useContext(PaletteContext);

/** `theme` is "system", "light" or "dark". */
const ThemeProvider = ({theme = 'system', children}) => {
  const systemScheme = useColorScheme();
  const scheme = theme === 'system' ? systemScheme : theme;

  // The keyboard, scroll indicators, pickers and share sheet follow this override.
  useEffect(() => {
    Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
  }, [theme]);

  return (
    <PaletteContext value={scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE}>
      {children}
    </PaletteContext>
  );
};

export default ThemeProvider;
