import {resolveEventNetworkId} from '../../storage/honeypot/honeypotEventRepository';

/** Resolves with the joined `network` of `source` and the swept `host` at its address. Either may be null. */
export const identifySource = async ({database, hosts, connection}, source) => {
  const networkId = await resolveEventNetworkId(database, source.networkId);
  return {
    network: await connection.getJoinedNetwork(networkId),
    host: await hosts.findHostByIp({networkId, ip: source.remoteIp}),
  };
};
