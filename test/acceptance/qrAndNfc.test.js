import {screen} from '@testing-library/react-native';

import {LIGHT_PALETTE} from '../../src/theme/palette';
import {openTab, pressButton, renderApp} from '../support/renderApp';
import {openQrScanner} from '../support/scannerScreens';

const LINK = 'http://example.test/login';

it('check 8: the sheet shows the host and a "not https" warning', async () => {
  const {scanCode} = await openQrScanner();

  await scanCode(LINK);

  expect(screen.getByRole('heading', {name: 'example.test'})).toBeOnTheScreen();
  expect(screen.getByText('This link is not https')).toBeOnTheScreen();
});

it('check 8: the first tap on "Open" opens nothing', async () => {
  const {scanCode, getRequestValues} = await openQrScanner();
  await scanCode(LINK);

  await pressButton('Open');

  expect(getRequestValues('openUrl')).toEqual([]);
});

it('check 8: the second tap on "Open" opens the link', async () => {
  const {scanCode, getRequestValues} = await openQrScanner();
  await scanCode(LINK);

  await pressButton('Open');
  await pressButton('Open');

  expect(getRequestValues('openUrl')).toEqual([LINK]);
});

it('check 9: the NFC card is greyed with "no NFC reader" on a device without one', async () => {
  await renderApp({scenarioId: 'cafe'});

  await openTab('Tools');

  expect(
    screen.getByRole('button', {name: /This device has no NFC reader/}),
  ).toHaveStyle({
    backgroundColor: LIGHT_PALETTE.surfaceMuted,
  });
});
