import NfcHistoryScreen from './NfcHistoryScreen';
import NfcReaderScreen from './NfcReaderScreen';
import PastTagScreen from './PastTagScreen';

export const NFC_SCREENS = {
  NfcReader: NfcReaderScreen,
  NfcHistory: NfcHistoryScreen,
  PastTag: PastTagScreen,
};
