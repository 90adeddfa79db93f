import {Platform} from 'react-native';
import {ScanMode} from 'react-native-ble-plx';
import BluetoothClassic from 'react-native-bluetooth-classic';

import {runBleScan} from './bleScanner';
import {discoverClassic} from './discoverClassic';

// Below this API level, the library reports every device as not connectable.
const CONNECTABLE_MIN_API_LEVEL = 26;

const convertDevice = device => ({
  address: device.id,
  name: device.name,
  rssi: device.rssi,
  isConnectable:
    Platform.Version >= CONNECTABLE_MIN_API_LEVEL ? device.isConnectable : null,
  // The library's own fields keep only the last manufacturer block.
  recordBase64: device.rawScanRecord,
});

export const bluetooth = {
  isEnabled: () => BluetoothClassic.isBluetoothEnabled(),
  scanBle: ({signal, onResult}) =>
    runBleScan({
      // The defaults listen a tenth of the time and miss extended advertisements.
      scanOptions: {scanMode: ScanMode.LowLatency, legacyScan: false},
      signal,
      onDevice: device => onResult(convertDevice(device)),
    }),
  discoverClassic,
};
