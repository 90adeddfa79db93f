import {discoverHosts} from './discovery/discoverHosts';

/**
 * Runs discovery on `target`; `options` go to `discoverHosts`. If the link
 * changed, a reply may have come from either network, so no host is returned.
 */
export const observeHosts = async (
  {platform, connection},
  {link, range},
  options,
) => {
  const result = await discoverHosts({platform, link, range, ...options});
  const currentConnection = await connection.getConnection();
  const hasLinkChanged =
    result.problem === 'network_changed' ||
    currentConnection.link?.linkId !== link.linkId;
  return hasLinkChanged ? {hosts: [], problem: 'network_changed'} : result;
};
