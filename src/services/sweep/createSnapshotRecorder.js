import pLimit from 'p-limit';

import {saveSweepSnapshot} from '../../storage/sweep/sweepSnapshotRepository';
import {isOnLink} from './discovery/verifyLink';

export const SNAPSHOT_INTERVAL_MS = 500;

/** Saves what a running sweep has observed, so that it survives process death or a network change. */
export const createSnapshotRecorder = (
  {platform, database, clock, reportError},
  {scanId, networkId, link},
) => {
  const enqueue = pLimit(1);
  const observedHostsByIp = new Map();
  let timer = null;

  const saveSnapshot = async () => {
    // Copied before the link is read, so an unchanged link proves where they answered.
    const observedHosts = [...observedHostsByIp.values()];
    if (isOnLink(await platform.localNetwork.getNetworkState(), link)) {
      await saveSweepSnapshot(database, {
        networkId,
        scanId,
        seenAt: clock.now(),
        observedHosts,
      });
    }
  };

  const handleHost = observedHost => {
    observedHostsByIp.set(observedHost.ip, observedHost);
    timer ??= setTimeout(() => {
      timer = null;
      enqueue(saveSnapshot).catch(reportError);
    }, SNAPSHOT_INTERVAL_MS);
  };

  const stopRecording = async () => {
    clearTimeout(timer);
    // The queue is in order, so an empty task waits for a pending write.
    await enqueue(() => {});
  };

  return {handleHost, stopRecording};
};
