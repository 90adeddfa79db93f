import {isEmulator} from 'react-native-device-info';
import NfcManager from 'react-native-nfc-manager';

/** Every iPhone and iPad has Wi-Fi, BLE and a camera. iOS offers apps no Classic discovery. */
export const getHardware = async () => {
  const isPhysicalDevice = !(await isEmulator());
  return {
    hasWifi: true,
    hasBle: isPhysicalDevice,
    hasClassicBluetooth: false,
    hasNfc: await NfcManager.isSupported(),
    hasCamera: isPhysicalDevice,
  };
};
