import {getDistinctNetworkName} from '../network/networkNames';

/** Names the network of a record, or returns null. A shared SSID is followed by a BSSID. */
export const findNetworkName = (networks, {networkId}) => {
  const network = networks.find(({memberIds}) => memberIds.includes(networkId));
  if (!network) {
    return null;
  }
  return getDistinctNetworkName(
    {ssid: network.ssid, bssid: network.bssids[0]},
    networks.filter(other => other !== network),
  );
};
