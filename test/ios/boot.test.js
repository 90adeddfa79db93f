import '../native/support/mockNativePackages';

import {open as openConnection} from '@op-engineering/op-sqlite';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry, NativeModules} from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import initSqlJs from 'sql.js';

import {createFakeDatabase} from '../../dev/fakes/core/createFakeDatabase';
import {runInApp} from '../support/renderApp';

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  status: async () => 2,
  configure: jest.fn(),
  finish: jest.fn(),
  stop: jest.fn(),
}));
jest.mock('react-native-bluetooth-classic', () => {
  throw new Error('react-native-bluetooth-classic is not linked on iOS');
});
jest.mock('react-native-wifi-reborn', () => {
  throw new Error('react-native-wifi-reborn is not linked on iOS');
});

const EVENT_EMITTER_METHODS = {
  addListener: () => {},
  removeListeners: () => {},
};

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(async () => {
  const {execute} = createFakeDatabase(await initSqlJs());
  openConnection.mockReturnValue({execute, close: () => {}});
  Object.assign(NativeModules.LocalNetwork, EVENT_EMITTER_METHODS);
  NativeModules.TcpSockets = EVENT_EMITTER_METHODS;
  await runInApp(() => require('../../index'));
});

it('finishes a background refresh with no screen mounted', async () => {
  const [, handleFetch] = BackgroundFetch.configure.mock.calls[0];

  await handleFetch('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('boots to Home', async () => {
  const Root = Object.fromEntries(registerComponent.mock.calls).Picket();

  render(<Root />);
  await runInApp(() => {});

  expect(screen.getByText('No grade yet – tap Run grade')).toBeOnTheScreen();
});
