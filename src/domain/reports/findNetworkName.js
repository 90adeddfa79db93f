import {getNetworkName} from '../hosts/sweepLabels';

/** Names the network of a record, or returns null. A shared SSID is followed by a BSSID. */
export const findNetworkName = (networks, {networkId}) => {
  const network = networks.find(({memberIds}) => memberIds.includes(networkId));
  if (!network) {
    return null;
  }
  const name = getNetworkName(network.ssid);
  const [bssid] = network.bssids;
  const isSsidShared = networks.some(
    other => other !== network && other.ssid === network.ssid,
  );
  return isSsidShared && bssid ? `${name} (${bssid})` : name;
};
