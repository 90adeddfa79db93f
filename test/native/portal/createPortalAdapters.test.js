import {NativeModules} from 'react-native';

import {createPortalAdapters} from '../../../src/native/portal/createPortalAdapters';

jest.mock('react-native', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.LocalNetworkPortal = {
    sendRequest: jest.fn(async () => ({
      outcome: 'closed',
      response: 'AwQ=',
      certificates: ['BQ=='],
      isChainTrusted: true,
    })),
    cancelRequest: jest.fn(),
  };
  return reactNative;
});

const {LocalNetworkPortal} = NativeModules;
const {portalProbe} = createPortalAdapters();

const sendRequest = ({signal} = new AbortController()) =>
  portalProbe.sendRequest(
    {host: 'portal.test', payload: Uint8Array.of(1, 2)},
    signal,
  );

it('encodes the payload as Base64', async () => {
  await sendRequest();

  expect(LocalNetworkPortal.sendRequest).toHaveBeenLastCalledWith(
    expect.any(String),
    {
      host: 'portal.test',
      payload: 'AQI=',
    },
  );
});

it('decodes the response and the certificates', async () => {
  expect(await sendRequest()).toMatchObject({
    response: Uint8Array.of(3, 4),
    certificates: [Uint8Array.of(5)],
  });
});

it('cancels the native request on abort', async () => {
  const controller = new AbortController();
  const result = sendRequest(controller);

  controller.abort();
  await result;

  const [requestId] = LocalNetworkPortal.sendRequest.mock.lastCall;
  expect(LocalNetworkPortal.cancelRequest).toHaveBeenCalledWith(requestId);
});
