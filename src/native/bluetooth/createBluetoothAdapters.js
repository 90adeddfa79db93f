import {bluetooth} from './bluetooth';

/**
 * `scanBle({signal, onResult})` and `discoverClassic({signal, onResult})` resolve
 * with a `ScanOutcome` once the radio has stopped. Check the hardware and the
 * permission before any call, `isEnabled()` included: neither library does.
 *
 * @typedef {'completed' | 'cancelled' | 'unsupported' | 'unauthorized' | 'adapter_off' | 'location_off' | 'timeout' | 'busy' | 'failed'} ScanOutcome
 *
 * @typedef {object} RawScanResult
 * @property {string} address A MAC address, or on iOS a UUID.
 * @property {?string} name The name that the OS has cached. Classic: the address if there is none.
 * @property {number} rssi 127 (BLE) or -32768 (Classic) if unknown.
 * @property {?boolean} [isConnectable]
 * @property {?string} [recordBase64] BLE on Android: the advertisement and scan response.
 * @property {object} [fields] BLE on iOS: `{localName, txPower, serviceUuids, serviceData, manufacturerData}`, with base64 data.
 * @property {?number} [deviceClass] Classic: the major and minor class bits.
 * @property {boolean} [isPaired] Classic only.
 */
export const createBluetoothAdapters = () => ({bluetooth});
