import {listRangeAddresses} from '../../../domain/network/getSweepRange';
import {diagnoseSweep} from '../../../domain/sweep/diagnoseSweep';
import {isNetworkProblem} from '../../../domain/sweep/probeErrors';
import {isAnotherVpnActive} from '../../core/isAnotherVpnActive';
import {createHostTable} from './createHostTable';
import {createProgressTracker} from './createProgressTracker';
import {runProbeSession} from './runProbeSession';
import {verifyLink} from './verifyLink';

/**
 * Finds and profiles the hosts of `range`. The phone itself is never probed.
 * After an abort or a problem it resolves at once with the hosts found so far.
 * @param {object} options
 * @param {object} options.platform
 * @param {object} options.link The Wi-Fi link to sweep.
 * @param {object} options.range A `getSweepRange` result.
 * @param {string[]} [options.addresses] Limits the sweep to these addresses.
 * @param {string[]} [options.previousIps] The hosts of the last sweep, whose ARP entries may be stale.
 * @param {AbortSignal} [options.signal]
 * @param {(host: object) => void} [options.onHost] Called again whenever a host gains facts.
 * @param {(progress: {checkedCount: number, addressCount: number, fraction: number}) => void} [options.onProgress]
 * @returns {Promise<{hosts: object[], problem: ?string}>} `problem` is "vpn_blocked",
 *   "local_network_denied", "network_changed", "client_isolation" or "no_replies".
 */
export const discoverHosts = async ({
  platform,
  link,
  range,
  addresses,
  previousIps = [],
  signal,
  onHost,
  onProgress,
}) => {
  const requestedIps = addresses ?? listRangeAddresses(range);
  const targetIps = requestedIps.filter(ip => ip !== link.ip);
  let isRunning = true;
  const callWhileRunning = callback => value => {
    if (isRunning && !signal?.aborted) {
      callback?.(value);
    }
  };
  const hostTable = createHostTable({
    addresses: targetIps,
    gatewayIp: link.gateway,
    onHost: callWhileRunning(onHost),
  });
  const progress = createProgressTracker({
    addressCount: requestedIps.length,
    onProgress: callWhileRunning(onProgress),
  });
  const buildResult = problem => ({hosts: hostTable.getHosts(), problem});

  if (signal?.aborted) {
    return buildResult(null);
  }
  try {
    progress.reportStart();
    await runProbeSession({
      platform,
      signal,
      link,
      range,
      addresses: targetIps,
      previousIps: new Set(addresses ?? previousIps),
      hostTable,
      progress,
    });
    if (signal?.aborted) {
      return buildResult(null);
    }
    await verifyLink(platform, link);
    progress.reportCompletion();
    if (addresses) {
      return buildResult(null);
    }
    return buildResult(
      diagnoseSweep({
        hosts: hostTable.getHosts(),
        gatewayIp: link.gateway,
        addressCount: targetIps.length,
        // Picket's sockets bypass its own tunnel.
        isVpnActive: await isAnotherVpnActive(platform),
      }),
    );
  } catch (error) {
    if (isNetworkProblem(error)) {
      return buildResult(error.code);
    }
    throw error;
  } finally {
    isRunning = false;
  }
};
