import {mergeObservations} from '../../domain/hosts/mergeObservations';

const MIN_INTERVAL_MS = 150;
// Each update matches and sorts every host, so a large network updates less often.
const INTERVAL_PER_HOST_MS = 1;

/**
 * Publishes the live topic "sweep", throttled:
 * `{networkId, fraction, checkedCount, addressCount, hostCount, hosts}`.
 *
 * `hosts` is a preview. A host's identity can change until its last reply
 * arrives, so nothing is stored yet, and a host without a record has a null `id`.
 */
export const createSweepProgress = (
  {clock, onProgress},
  {scanId, networkId, addressCount, storedHosts, hasBaseline},
) => {
  const observedHostsByIp = new Map();
  let progress = {fraction: 0, checkedCount: 0, addressCount};
  let timer = null;

  const publishProgress = () => {
    timer = null;
    const hosts = mergeObservations(
      [...observedHostsByIp.values()],
      storedHosts,
      {
        scanId,
        networkId,
        hasBaseline,
        seenAt: clock.now(),
        createHostId: () => null,
      },
    );
    onProgress('sweep', {
      ...progress,
      networkId,
      hosts,
      hostCount: hosts.length,
    });
  };

  const schedulePublication = () => {
    const intervalMs = Math.max(
      MIN_INTERVAL_MS,
      observedHostsByIp.size * INTERVAL_PER_HOST_MS,
    );
    timer ??= setTimeout(publishProgress, intervalMs);
  };

  return {
    publishProgress,
    handleHost: observedHost => {
      observedHostsByIp.set(observedHost.ip, observedHost);
      schedulePublication();
    },
    handleProgress: latestProgress => {
      progress = latestProgress;
      schedulePublication();
    },
    cancelPublication: () => clearTimeout(timer),
  };
};
