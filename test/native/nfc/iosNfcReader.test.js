import './nfcManagerMock';

import {fromHex} from '@exodus/bytes/hex.js';
import NfcManager, {NdefStatus, NfcError} from 'react-native-nfc-manager';

import {createNfcReader} from '../../../src/native/nfc/createNfcReader.ios';

const runSession = () =>
  new Promise(resolve => createNfcReader().startReading(resolve));

beforeEach(() => {
  jest.resetAllMocks();
  NfcManager.getTag.mockResolvedValue({id: '04A25B1A', tech: 'mifare'});
  NfcManager.ndefHandler.getNdefStatus.mockResolvedValue({
    status: NdefStatus.ReadOnly,
    capacity: 137,
  });
  NfcManager.getNdefMessage.mockResolvedValue({
    ndefMessage: [{tnf: 1, type: [0x55], id: [0x7a], payload: [4, 0x61]}],
  });
});

it('re-encodes records whose ids are byte arrays', async () => {
  expect((await runSession()).tag).toEqual({
    uid: '04a25b1a',
    tagType: 'MIFARE',
    capacityBytes: 137,
    isWritable: false,
    message: fromHex('d9010201557a0461'),
  });
});

it('closes the system sheet after a read', async () => {
  await runSession();

  expect(NfcManager.cancelTechnologyRequest).toHaveBeenCalled();
});

it('uses the IDm of a FeliCa tag as its UID', async () => {
  NfcManager.getTag.mockResolvedValue({idm: '012E4CD2', tech: 'felica'});

  expect((await runSession()).tag.uid).toBe('012e4cd2');
});

it('reports a zero-length message as an empty tag', async () => {
  NfcManager.getNdefMessage.mockRejectedValue(new NfcError.ZeroLengthMessage());

  expect((await runSession()).tag.message).toHaveLength(0);
});

it('reports no message for a tag without NDEF', async () => {
  NfcManager.ndefHandler.getNdefStatus.mockResolvedValue({
    status: NdefStatus.NotSupported,
    capacity: 0,
  });

  expect((await runSession()).tag.message).toBeNull();
});

it.each([
  ['requestTechnology', 'UserCancel', 'cancelled'],
  ['requestTechnology', 'Timeout', 'timeout'],
  ['requestTechnology', 'SystemBusy', 'error'],
  ['getNdefMessage', 'TagConnectionLost', 'lost'],
])(
  'maps a rejection of %s with %s to "%s"',
  async (methodName, errorName, expectedType) => {
    NfcManager[methodName].mockRejectedValue(new NfcError[errorName]());

    expect(await runSession()).toEqual({type: expectedType});
  },
);
