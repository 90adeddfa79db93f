import {createProbeError} from '../../../domain/sweep/probeErrors';

export const isOnLink = (networkState, {linkId, ip}) =>
  networkState.link?.linkId === linkId && networkState.link.ip === ip;

/** Resolves with the network state, or rejects if the phone has left `link`. */
export const verifyLink = async ({localNetwork}, link) => {
  const networkState = await localNetwork.getNetworkState();
  if (!isOnLink(networkState, link)) {
    throw createProbeError('network_changed');
  }
  return networkState;
};
