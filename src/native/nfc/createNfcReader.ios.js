import NfcManager, {
  NdefStatus,
  NfcError,
  NfcTech,
} from 'react-native-nfc-manager';

import {encodeNdefMessage} from '../../domain/nfc/ndefFraming';

// The library matches Ndef to a tag of any type, but polls for FeliCa only when it is listed.
const TECHNOLOGIES = [NfcTech.Ndef, NfcTech.FelicaIOS];

const TECHNOLOGY_LABELS = {
  mifare: 'MIFARE',
  felica: 'FeliCa',
  iso15693: 'ISO 15693',
  IsoDep: 'ISO 14443-4',
};

const ERROR_EVENT_TYPES = [
  [NfcError.UserCancel, 'cancelled'],
  [NfcError.Timeout, 'timeout'],
  [NfcError.TagConnectionLost, 'lost'],
  [NfcError.TagNotConnected, 'lost'],
  [NfcError.TagResponseError, 'lost'],
  [NfcError.RetryExceeded, 'lost'],
];

const getEventType = error =>
  ERROR_EVENT_TYPES.find(([ErrorClass]) => error instanceof ErrorClass)?.[1] ??
  'error';

// getTag() discards read errors, so a lost tag would look empty.
const readMessage = async () => {
  try {
    const {ndefMessage} = await NfcManager.getNdefMessage();
    return encodeNdefMessage(ndefMessage);
  } catch (error) {
    if (error instanceof NfcError.ZeroLengthMessage) {
      return new Uint8Array();
    }
    throw error;
  }
};

const readConnectedTag = async () => {
  const {id, idm, tech} = await NfcManager.getTag({readNdef: false});
  const {status, capacity} = await NfcManager.ndefHandler.getNdefStatus();
  const isNdef = status !== NdefStatus.NotSupported;
  return {
    uid: (id ?? idm ?? '').toLowerCase(),
    tagType: TECHNOLOGY_LABELS[tech] ?? 'Unknown',
    capacityBytes: isNdef ? capacity : null,
    isWritable: isNdef ? status === NdefStatus.ReadWrite : null,
    message: isNdef ? await readMessage() : null,
  };
};

const runSession = async () => {
  try {
    await NfcManager.requestTechnology(TECHNOLOGIES, {
      alertMessage: 'Hold the top of your iPhone near the tag.',
    });
    return {type: 'tag', tag: await readConnectedTag()};
  } catch (error) {
    return {type: getEventType(error)};
  } finally {
    // Closes the sheet. It resolves even if the session has already ended.
    await NfcManager.cancelTechnologyRequest();
  }
};

/** Reads one tag per session through the system's sheet. iOS has no NFC switch. */
export const createNfcReader = () => ({
  isEnabled: async () => true,
  subscribeToStateChanges: () => () => {},
  startReading: async listener => {
    runSession().then(listener);
  },
  stopReading: () => NfcManager.cancelTechnologyRequest(),
});
