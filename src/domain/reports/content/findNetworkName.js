import {getNetworkName} from '../../hosts/sweepLabels';

/** The name of the network of a record, or null if it has none. */
export const findNetworkName = (networks, {networkId}) => {
  const network = networks.find(({memberIds}) => memberIds.includes(networkId));
  return network ? getNetworkName(network.ssid) : null;
};
