import './support/mockAndroidModules';

import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {open as openConnection} from '@op-engineering/op-sqlite';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import {install as installCrypto} from 'react-native-quick-crypto';
import initSqlJs from 'sql.js';

import {createFakeDatabase} from '../../dev/fakes/core/createFakeDatabase';
import {buildTapData} from '../../src/native/core/createTapRouter';
import {runInApp} from '../support/renderApp';
import {notifyKitModule} from './support/notifyKitModule';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');

const getRegistration = (registerSpy, key) =>
  Object.fromEntries(registerSpy.mock.calls)[key]();

const renderRoot = async () => {
  const Root = getRegistration(registerComponent, 'Picket');
  render(<Root />);
  await runInApp(() => {});
};

beforeAll(async () => {
  const {execute} = createFakeDatabase(await initSqlJs());
  openConnection.mockReturnValue({execute, close: () => {}});
  require('../../index');
});

it('installs the crypto polyfill', () => {
  expect(installCrypto).toHaveBeenCalled();
});

it('installs the TextDecoder polyfill', () => {
  expect(globalThis.TextDecoder).toBe(TextDecoder);
});

it('handles a boot event with no screen mounted', async () => {
  const runTask = getRegistration(
    registerHeadlessTask,
    'PicketBackgroundEvent',
  );
  NativeModules.MonitorRuntime.applyConfig.mockClear();

  await runTask({type: 'boot'});

  expect(NativeModules.MonitorRuntime.applyConfig).toHaveBeenCalled();
});

it('boots to Home', async () => {
  await renderRoot();

  expect(screen.getByText('No grade yet – tap Run grade')).toBeOnTheScreen();
});

it('opens the route of the notification that launched the app', async () => {
  notifyKitModule.getInitialNotification.mockResolvedValueOnce({
    notification: {
      data: buildTapData({name: 'Tabs', params: {screen: 'Findings'}}),
    },
    pressAction: {id: 'default'},
  });

  await renderRoot();

  expect(screen.getByText('No findings yet')).toBeOnTheScreen();
});
