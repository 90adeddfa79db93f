import {buildSweepOutcome} from '../../domain/hosts/sweepOutcome';
import {insertSweep, updateSweepResult} from '../../storage/sweepRepository';
import {getInventory} from './createInventoryWriter';
import {createSweepProgress} from './createSweepProgress';
import {observeHosts} from './observeHosts';

const observeWithProgress = async (context, target, {scanId, signal}) => {
  const {networkId, range} = target;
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
  progress.publishProgress();
  try {
    return await observeHosts(context, target, {
      signal,
      previousIps: storedHosts.map(host => host.ip),
      onHost: progress.handleHost,
      onProgress: progress.handleProgress,
    });
  } finally {
    progress.cancelPublication();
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

  const {hosts, problem} = await observeWithProgress(context, target, {
    scanId,
    signal,
  });
  const hostCount = hosts.length;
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
  await updateSweepResult(database, {scanId, hostCount, problem});

  const scan = {scanId, networkId, observedHosts: hosts};
  if (outcome.status === 'done') {
    const {isBaseline, changes} =
      await inventoryWriter.storeCompletedSweep(scan);
    await onSweepCompleted({scanId, networkId, isTrusted, isBaseline, changes});
  } else {
    await inventoryWriter.storeObservations(scan, 'partial');
  }
  return outcome;
};
