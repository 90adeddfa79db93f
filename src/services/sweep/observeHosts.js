import {discoverHosts} from './discovery/discoverHosts';
import {isOnLink} from './discovery/verifyLink';

/**
 * Runs discovery on `target` and resolves with its `problem` and a `scan` for the
 * inventory writer. `options` go to `discoverHosts`. If the link changed, the
 * latest replies may have come from either network, so `scan` has no hosts.
 */
export const observeHosts = async (
  {platform, clock, connection},
  {networkId, link, range, isTrusted},
  {scanId, ...options},
) => {
  const {hosts, problem} = await discoverHosts({
    platform,
    link,
    range,
    ...options,
  });
  const currentConnection = await connection.getConnection();
  const hasLinkChanged =
    problem === 'network_changed' || !isOnLink(currentConnection, link);

  return {
    problem: hasLinkChanged ? 'network_changed' : problem,
    scan: {
      scanId,
      networkId,
      ssid: link.ssid,
      isTrusted,
      seenAt: clock.now(),
      observedHosts: hasLinkChanged ? [] : hosts,
    },
  };
};
