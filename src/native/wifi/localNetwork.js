import {NativeModules} from 'react-native';

import {subscribeToNativeEvent} from '../core/subscribeToNativeEvent';
import {subscribeToScanResults} from './wifiScanner';

const {LocalNetwork} = NativeModules;

/**
 * The joined Wi-Fi network, never a VPN. A field is null where the OS does not report it.
 * @typedef {object} RawLink
 * @property {string} linkId Constant over one association, roams included, and never reused.
 * @property {?string} ssid "<unknown ssid>" on Android without location access.
 * @property {?string} bssid As the OS prints it; "02:00:00:00:00:00" on Android without location access.
 * @property {?number} frequencyMhz
 * @property {?number} rssi
 * @property {'open' | 'owe' | 'wep' | 'psk' | 'sae' | 'eap' | 'eap_wpa3' | 'personal' | 'enterprise' | 'unknown'} securityType
 * @property {?string} ip The phone's IPv4 address.
 * @property {?number} prefixLength
 * @property {?string} gateway
 * @property {?string} dhcpServer
 * @property {string[]} dnsServers IPv4 and IPv6 addresses. Always empty on iOS.
 * @property {?boolean} isValidated
 * @property {?boolean} hasCaptivePortal
 */

export const localNetwork = {
  /**
   * @returns {Promise<{isWifiEnabled: ?boolean, isLocationEnabled: boolean,
   *   isOnline: boolean, isVpnActive: boolean, link: ?RawLink}>}
   */
  getNetworkState: () => LocalNetwork.getNetworkState(),
  /** Calls `listener`, with no payload, when the network state changes in more than its RSSI. */
  subscribeToLinkChanges: listener =>
    subscribeToNativeEvent(LocalNetwork, 'LocalNetworkLinkChanged', listener),
  subscribeToScanResults,
};
