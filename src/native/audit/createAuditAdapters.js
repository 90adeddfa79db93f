import {NativeModules, Platform} from 'react-native';
import DeviceInfo from 'react-native-device-info';

const {DeviceAudit} = NativeModules;

const readIosFacts = async () => {
  const facts = {
    model: DeviceInfo.getModel(),
    osVersion: DeviceInfo.getSystemVersion(),
  };
  try {
    const isDeviceSecure = await DeviceInfo.isPinOrFingerprintSet();
    return {facts: {...facts, isDeviceSecure}, readErrors: {}};
  } catch (error) {
    return {facts, readErrors: {isDeviceSecure: error.message}};
  }
};

export const createAuditAdapters = () => ({
  deviceAudit: {
    /**
     * Resolves with `{facts, readErrors}`. A fact whose read failed is absent
     * from `facts` and has its error message in `readErrors`.
     */
    readFacts: () =>
      Platform.OS === 'ios' ? readIosFacts() : DeviceAudit.readFacts(),
    /** Android only: iOS lists no other apps. */
    openAppSettings: packageName => DeviceAudit.openAppSettings(packageName),
  },
});
