import {fromHex} from '@exodus/bytes/hex.js';
import NfcManager, {
  NfcAdapter,
  NfcEvents,
  NfcTech,
} from 'react-native-nfc-manager';

import {encodeNdefMessage} from '../../domain/nfc/ndefFraming';

// The library's default is 0, which polls for nothing.
const READER_MODE_FLAGS =
  NfcAdapter.FLAG_READER_NFC_A |
  NfcAdapter.FLAG_READER_NFC_B |
  NfcAdapter.FLAG_READER_NFC_F |
  NfcAdapter.FLAG_READER_NFC_V |
  NfcAdapter.FLAG_READER_NFC_BARCODE;

// From the most to the least specific.
const TECHNOLOGY_LABELS = Object.entries({
  MifareClassic: 'MIFARE Classic',
  MifareUltralight: 'MIFARE Ultralight',
  IsoDep: 'ISO 14443-4',
  NfcF: 'FeliCa',
  NfcV: 'ISO 15693',
  NfcA: 'ISO 14443-3A',
  NfcB: 'ISO 14443-3B',
  NfcBarcode: 'NFC Barcode',
});

const hasTechnology = ({techTypes = []}, name) =>
  techTypes.includes(`android.nfc.tech.${name}`);

const getTagType = nativeTag =>
  nativeTag.type?.startsWith('NFC Forum')
    ? nativeTag.type
    : (TECHNOLOGY_LABELS.find(([name]) =>
        hasTechnology(nativeTag, name),
      )?.[1] ?? 'Unknown');

// Android caches no message for an empty tag, nor for one that left during
// discovery. A second read tells them apart: it rejects for the latter.
const rereadRecords = async () => {
  try {
    await NfcManager.connect([NfcTech.Ndef]);
    return (await NfcManager.getNdefMessage())?.ndefMessage ?? [];
  } finally {
    await NfcManager.cancelTechnologyRequest();
  }
};

const readMessage = async nativeTag => {
  if (!hasTechnology(nativeTag, NfcTech.Ndef)) {
    return hasTechnology(nativeTag, NfcTech.NdefFormatable)
      ? new Uint8Array()
      : null;
  }
  const records = nativeTag.ndefMessage ?? (await rereadRecords());
  // The library does not expose the message's bytes, only its records.
  return encodeNdefMessage(
    records.map(record => ({...record, id: fromHex(record.id)})),
  );
};

const readTag = async nativeTag => ({
  uid: (nativeTag.id ?? '').toLowerCase(),
  tagType: getTagType(nativeTag),
  capacityBytes: nativeTag.maxSize ?? null,
  isWritable: nativeTag.isWritable ?? null,
  message: await readMessage(nativeTag),
});

/** Reads tags in reader mode, in which Android hands them to no other app. */
export const createNfcReader = () => ({
  /** Rejects on a device without NFC. */
  isEnabled: async () => {
    // start() registers for state changes. It needs an activity, so it cannot run at launch.
    await NfcManager.start();
    return NfcManager.isEnabled();
  },

  subscribeToStateChanges: listener => {
    NfcManager.setEventListener(NfcEvents.StateChanged, () => listener());
    return () => NfcManager.setEventListener(NfcEvents.StateChanged, null);
  },

  startReading: async listener => {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, nativeTag =>
      readTag(nativeTag).then(
        tag => listener({type: 'tag', tag}),
        () => listener({type: 'lost'}),
      ),
    );
    await NfcManager.registerTagEvent({
      isReaderModeEnabled: true,
      readerModeFlags: READER_MODE_FLAGS,
    });
  },

  stopReading: async () => {
    NfcManager.setEventListener(NfcEvents.DiscoverTag, null);
    await NfcManager.unregisterTagEvent();
  },
});
