import {render} from '@testing-library/react-native';
import {Appearance} from 'react-native';

import ThemeProvider from '../../src/theme/ThemeProvider';

it.each([
  ['dark', 'dark'],
  ['light', 'light'],
  ['system', 'unspecified'],
])(
  'sets the native color scheme for the %s theme to %s',
  (theme, expectedScheme) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    render(<ThemeProvider theme={theme} />);

    expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  },
);
