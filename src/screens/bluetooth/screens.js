import BluetoothDeviceScreen from './BluetoothDeviceScreen';
import BluetoothHistoryScreen from './BluetoothHistoryScreen';
import BluetoothScreen from './BluetoothScreen';
import PastBluetoothScanScreen from './PastBluetoothScanScreen';

export const BLUETOOTH_SCREENS = {
  Bluetooth: BluetoothScreen,
  BluetoothDevice: BluetoothDeviceScreen,
  BluetoothHistory: BluetoothHistoryScreen,
  PastBluetoothScan: PastBluetoothScanScreen,
};
