import {escapeUntrustedText} from '../text/untrustedText';

export const getNetworkName = ssid =>
  ssid === null ? 'Unnamed Wi-Fi' : escapeUntrustedText(ssid);

/** Appends `bssid`, if there is one, when one of `otherNetworks` has the same SSID. */
export const getDistinctNetworkName = ({ssid, bssid}, otherNetworks) => {
  const name = getNetworkName(ssid);
  const isSsidShared = otherNetworks.some(other => other.ssid === ssid);
  return isSsidShared && bssid ? `${name} (${bssid})` : name;
};
