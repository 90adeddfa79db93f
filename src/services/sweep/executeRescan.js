import {PROBLEM_OBSTACLES} from '../../domain/hosts/sweepObstacles';
import {observeHosts} from './observeHosts';

/**
 * Probes the last address of `host` under the running scan `scanId`.
 * @returns {Promise<{status: 'updated' | 'silent' | 'replaced' | 'cancelled'} | {status: 'skipped', obstacle: object}>}
 *   "replaced" means that a different device answered.
 */
export const executeRescan = async (
  context,
  {target, host},
  {scanId, signal},
) => {
  const {inventoryWriter} = context;
  const {scan, problem} = await observeHosts(context, target, {
    scanId,
    addresses: [host.ip],
    signal,
  });
  if (signal.aborted) {
    return {status: 'cancelled'};
  }
  if (problem !== null) {
    return {status: 'skipped', obstacle: PROBLEM_OBSTACLES[problem]};
  }
  if (scan.observedHosts.length === 0) {
    await inventoryWriter.markHostAbsent(host.id);
    return {status: 'silent'};
  }
  const [seenHost] = await inventoryWriter.storeObservations(scan, 'host');
  return {status: seenHost.id === host.id ? 'updated' : 'replaced'};
};
