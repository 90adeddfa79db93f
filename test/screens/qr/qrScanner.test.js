import {screen} from '@testing-library/react-native';

import {SAMPLE_CODES} from '../../../dev/fakes/qr/sampleCodes';
import {
  advanceTime,
  pressButton,
  runInApp,
  typeText,
} from '../../support/renderApp';
import {openQrScanner} from '../../support/scannerScreens';

it.each([
  ['the result sheet is up', ({scanCode}) => scanCode(SAMPLE_CODES.text)],
  ['the paste sheet is up', () => pressButton('Paste a link')],
  ['another screen is in front', () => pressButton('Past codes')],
  [
    'the app is in the background',
    ({platform}) =>
      runInApp(() => platform.appState.simulator.setActive(false)),
  ],
])('stops the camera while %s', async (name, interruptScanning) => {
  const app = await openQrScanner();

  await interruptScanning(app);

  expect(app.camera.getState().isActive).toBe(false);
});

it('turns the torch on', async () => {
  const {camera} = await openQrScanner();

  await pressButton('Turn torch on');

  expect(camera.getState().isTorchOn).toBe(true);
});

it('starts the camera once the user allows it', async () => {
  const {camera} = await openQrScanner({
    scenarioOverrides: {permissionStatus: 'requestable'},
  });

  await pressButton('Allow camera');
  await pressButton('Continue');

  expect(camera.getState().isActive).toBe(true);
});

it('offers system settings when the camera is denied', async () => {
  const {getRequestValues} = await openQrScanner({scenarioId: 'denied'});

  await pressButton('Open settings');

  expect(getRequestValues('openSettingsPage')).toEqual(['app']);
});

it('restarts a camera that failed', async () => {
  const {camera} = await openQrScanner();
  await runInApp(camera.failCamera);

  await pressButton('Try again');

  expect(camera.getState().isActive).toBe(true);
});

it('saves one read for consecutive frames of a code', async () => {
  const {camera, services} = await openQrScanner();

  await runInApp(() =>
    Promise.all([camera.presentCode('Table 4'), camera.presentCode('Table 4')]),
  );

  expect(await services.qr.getRecentReads(10)).toHaveLength(1);
});

it.each([
  [0, 0],
  [2000, 1],
])(
  '%i ms after a code is dismissed, scanning it again shows %i sheets',
  async (delayMs, expectedCount) => {
    const {scanCode} = await openQrScanner();
    await scanCode('Table 4');
    await pressButton('Scan another');

    await advanceTime(delayMs);
    await scanCode('Table 4');

    expect(screen.queryAllByText('Raw text')).toHaveLength(expectedCount);
  },
);

it('offers no way to open a blocked scheme', async () => {
  const {scanCode} = await openQrScanner();

  await scanCode(SAMPLE_CODES.script);

  expect(screen.getByText('Picket won’t open this link')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Open'})).not.toBeOnTheScreen();
});

it('copies a Wi-Fi password', async () => {
  const {scanCode, getRequestValues} = await openQrScanner();
  await scanCode(SAMPLE_CODES.wifi);

  await pressButton('Copy password');

  expect(getRequestValues('copyText')).toEqual(['flat-white-42']);
});

it('keeps a Wi-Fi password out of the store', async () => {
  const {scanCode, store} = await openQrScanner();

  await scanCode(SAMPLE_CODES.wifi);

  expect(JSON.stringify(store.getState())).not.toContain('flat-white-42');
});

it('checks a pasted link on a device without a camera', async () => {
  await openQrScanner({scenarioId: 'no-hardware'});

  await pressButton('Paste a link');
  await typeText('Link', ' https://bank.test@other.test ');
  await pressButton('Check link');

  expect(screen.getByRole('heading', {name: 'other.test'})).toBeOnTheScreen();
});

it('says in the result sheet that a read could not be saved', async () => {
  const {scanCode, platform} = await openQrScanner();
  platform.database.simulator.limitWrites(0);

  await scanCode(SAMPLE_CODES.httpLink);

  expect(screen.getByText('Not saved to your history')).toBeOnTheScreen();
});

it('shows a past Wi-Fi code with its password masked', async () => {
  const {scanCode} = await openQrScanner();
  await scanCode(SAMPLE_CODES.wifi);
  await pressButton('Scan another');

  await pressButton('Past codes');
  await pressButton(/CafeNet/);

  expect(
    screen.getByText('WIFI:T:WPA;S:CafeNet;P:********;;'),
  ).toBeOnTheScreen();
});

it('deletes a past code', async () => {
  const {scanCode} = await openQrScanner();
  await scanCode(SAMPLE_CODES.contact);
  await pressButton('Scan another');
  await pressButton('Past codes');

  await pressButton('Delete code');
  await pressButton('Delete');

  expect(screen.getByText('No past codes')).toBeOnTheScreen();
});

it('opens a link within a text after confirmation', async () => {
  const {scanCode, getRequestValues} = await openQrScanner();
  await scanCode(SAMPLE_CODES.textWithLink);

  await pressButton('Open 192.0.2.10');
  await pressButton('Open');

  expect(getRequestValues('openUrl')).toEqual(['http://192.0.2.10/fine']);
});
