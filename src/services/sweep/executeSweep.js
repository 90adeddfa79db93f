import {buildSweepOutcome} from '../../domain/hosts/sweepOutcome';
import {
  insertSweep,
  updateSweepProblem,
} from '../../storage/sweep/sweepRepository';
import {getInventory} from './createInventoryWriter';
import {createSnapshotRecorder} from './createSnapshotRecorder';
import {createSweepProgress} from './createSweepProgress';
import {observeHosts} from './observeHosts';

const observeWithProgress = async (context, target, {scanId, signal}) => {
  const {networkId, link, range} = target;
  const {storedHosts, hasBaseline} = await getInventory(
    context.database,
    networkId,
  );
  const progress = createSweepProgress(context, {
    scanId,
    networkId,
    addressCount: range.hostCount,
    storedHosts,
    hasBaseline,
  });
  const recorder = createSnapshotRecorder(context, {scanId, networkId, link});
  progress.publishProgress();
  try {
    return await observeHosts(context, target, {
      scanId,
      signal,
      previousIps: storedHosts.map(host => host.ip),
      onHost: host => {
        progress.handleHost(host);
        recorder.handleHost(host);
      },
      onProgress: progress.handleProgress,
    });
  } finally {
    progress.cancelPublication();
    await recorder.stopRecording();
  }
};

/** Sweeps `target` under the running scan `scanId`, stores the result and resolves with the outcome. */
export const executeSweep = async (context, target, {scanId, signal}) => {
  const {database, inventoryWriter, onSweepCompleted} = context;
  const {networkId, link, range, isTrusted} = target;
  await insertSweep(database, {
    scanId,
    networkId,
    ssid: link.ssid,
    cidr: range.sweepCidr,
    isClipped: range.isClipped,
    gateway: link.gateway,
    dnsServers: link.dnsServers,
  });

  const {scan, problem} = await observeWithProgress(context, target, {
    scanId,
    signal,
  });
  const hostCount = scan.observedHosts.length;
  const outcome = {
    ...buildSweepOutcome({
      range,
      hostCount,
      problem,
      isCancelled: signal.aborted,
    }),
    scanId,
    networkId,
    hostCount,
  };
  await updateSweepProblem(database, scanId, problem);

  if (outcome.status === 'done') {
    const {isBaseline, changes} =
      await inventoryWriter.storeCompletedSweep(scan);
    await onSweepCompleted({scanId, networkId, isTrusted, isBaseline, changes});
  } else if (problem === 'network_changed') {
    await inventoryWriter.recoverSnapshots();
  } else {
    await inventoryWriter.storeObservations(scan, 'partial');
  }
  return outcome;
};
