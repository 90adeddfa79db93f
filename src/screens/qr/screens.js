import QrHistoryScreen from './QrHistoryScreen';
import QrScannerScreen from './QrScannerScreen';

export const QR_SCREENS = {
  QrScanner: QrScannerScreen,
  QrHistory: QrHistoryScreen,
};
