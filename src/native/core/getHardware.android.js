import {getSystemAvailableFeatures} from 'react-native-device-info';

export const getHardware = async () => {
  const features = await getSystemAvailableFeatures();
  return {
    hasWifi: features.includes('android.hardware.wifi'),
    hasBle: features.includes('android.hardware.bluetooth_le'),
    hasClassicBluetooth: features.includes('android.hardware.bluetooth'),
    hasNfc: features.includes('android.hardware.nfc'),
    hasCamera: features.includes('android.hardware.camera.any'),
  };
};
