import {createProbeError} from '../../../domain/sweep/probeErrors';

/** Resolves with the network state, or rejects if the phone has left `link`. */
export const verifyLink = async ({localNetwork}, link) => {
  const state = await localNetwork.getNetworkState();
  if (state.link?.linkId !== link.linkId || state.link.ip !== link.ip) {
    throw createProbeError('network_changed');
  }
  return state;
};
