import './nfcManagerMock';

import {fromHex} from '@exodus/bytes/hex.js';
import NfcManager from 'react-native-nfc-manager';

import {createNfcReader} from '../../../src/native/nfc/createNfcReader.android';

const NDEF_TAG = {
  id: '04A25B1A',
  techTypes: ['android.nfc.tech.NfcA', 'android.nfc.tech.Ndef'],
  type: 'NFC Forum Type 2',
  maxSize: 137,
  isWritable: true,
};

const discoverTag = async nativeTag => {
  const listener = jest.fn();
  await createNfcReader().startReading(listener);
  const [, handleDiscovery] = NfcManager.setEventListener.mock.lastCall;
  await handleDiscovery(nativeTag);
  return listener.mock.lastCall[0];
};

beforeEach(() => jest.resetAllMocks());

it('polls for every tag technology in reader mode', async () => {
  await createNfcReader().startReading(jest.fn());

  expect(NfcManager.registerTagEvent).toHaveBeenCalledWith({
    isReaderModeEnabled: true,
    readerModeFlags: 0x1f,
  });
});

it('re-encodes records whose ids are hex strings', async () => {
  const event = await discoverTag({
    ...NDEF_TAG,
    ndefMessage: [{tnf: 1, type: [0x55], id: '7A', payload: [4, 0x61]}],
  });

  expect(event.tag).toEqual({
    uid: '04a25b1a',
    tagType: 'NFC Forum Type 2',
    capacityBytes: 137,
    isWritable: true,
    message: fromHex('d9010201557a0461'),
  });
});

it('reports a tag as empty when a second read finds no message', async () => {
  NfcManager.getNdefMessage.mockResolvedValue(NDEF_TAG);

  expect((await discoverTag(NDEF_TAG)).tag.message).toHaveLength(0);
});

it('reports a tag as lost when a second read fails', async () => {
  NfcManager.connect.mockRejectedValue(new Error('unsupported tag api'));

  expect(await discoverTag(NDEF_TAG)).toEqual({type: 'lost'});
});

it('reports no message for a tag without NDEF', async () => {
  const event = await discoverTag({
    id: '08C41F7B',
    techTypes: ['android.nfc.tech.IsoDep', 'android.nfc.tech.NfcA'],
  });

  expect(event.tag).toMatchObject({tagType: 'ISO 14443-4', message: null});
});

it('leaves reader mode when stopped', async () => {
  await createNfcReader().stopReading();

  expect(NfcManager.unregisterTagEvent).toHaveBeenCalled();
});
