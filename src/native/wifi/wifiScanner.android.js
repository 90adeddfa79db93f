import {NativeModules} from 'react-native';
import WifiManager from 'react-native-wifi-reborn';

import {raceWithTimeout} from '../core/raceWithTimeout';
import {subscribeToNativeEvent} from '../core/subscribeToNativeEvent';

const {LocalNetwork} = NativeModules;

const SCAN_TIMEOUT_MS = 15000;

// wifi-reborn substitutes this text for an empty SSID.
const HIDDEN_SSID_PLACEHOLDER = '(hidden SSID)';

const convertScanEntry = entry => ({
  ssid: entry.SSID === HIDDEN_SSID_PLACEHOLDER ? '' : entry.SSID,
  bssid: entry.BSSID,
  capabilities: entry.capabilities,
  frequencyMhz: entry.frequency,
  rssi: entry.level,
  timestampUs: entry.timestamp,
});

// A refused scan resolves with an explanatory string instead of the entries.
const startScan = async () =>
  Array.isArray(await WifiManager.reScanAndLoadWifiList())
    ? 'completed'
    : 'throttled';

// wifi-reborn never settles if it misses the scan's broadcast.
const requestScan = () => raceWithTimeout([startScan()], SCAN_TIMEOUT_MS);

const getScanResults = async () => {
  const entries = await WifiManager.loadWifiList();
  // The clock is read last, so that no row is newer than it.
  const elapsedRealtimeMs = await LocalNetwork.getElapsedRealtime();
  return {elapsedRealtimeMs, rows: entries.map(convertScanEntry)};
};

/**
 * Both methods reject with the code "locationPermissionMissing" or
 * "locationServicesOff". A scan that failed in the driver is also "completed",
 * and leaves the rows' timestamps unchanged.
 */
export const wifi = {canListNetworks: true, requestScan, getScanResults};

/** Calls `listener`, with no payload, when a scan by the system or any app has new results. */
export const subscribeToScanResults = listener =>
  subscribeToNativeEvent(LocalNetwork, 'LocalNetworkScanResults', listener);
