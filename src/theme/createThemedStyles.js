import {StyleSheet} from 'react-native';

import {DARK_PALETTE, LIGHT_PALETTE} from './palette';
import {usePalette} from './ThemeProvider';

/** Returns a hook that yields `buildStyles(palette)` for the current theme. */
export const createThemedStyles = buildStyles => {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_PALETTE));
  const darkStyles = StyleSheet.create(buildStyles(DARK_PALETTE));
  const useStyles = () =>
    usePalette() === DARK_PALETTE ? darkStyles : lightStyles;
  return useStyles;
};
