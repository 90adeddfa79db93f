import {v4 as createUuid} from 'uuid';

import {applyCompletedSweep} from '../../domain/hosts/applyCompletedSweep';
import {
  evaluateHostFindings,
  getHostFindingKeys,
} from '../../domain/hosts/hostFindings';
import {
  getDisplacedHosts,
  mergeObservations,
} from '../../domain/hosts/mergeObservations';
import {insertHostDifferences} from '../../storage/hosts/hostDifferenceRepository';
import * as hostRepository from '../../storage/hosts/hostRepository';
import {saveSightings} from '../../storage/hosts/hostSightingRepository';
import {
  hasSweepBaseline,
  insertSweepBaseline,
} from '../../storage/sweep/sweepBaselineRepository';
import {
  markSweepComplete,
  updateSweepHostCount,
} from '../../storage/sweep/sweepRepository';
import {
  deleteSweepSnapshot,
  getSweepSnapshots,
} from '../../storage/sweep/sweepSnapshotRepository';

/** Resolves with a network's stored hosts, and whether it has a baseline. */
export const getInventory = async (database, networkId) => ({
  storedHosts: await hostRepository.getNetworkHosts(database, networkId),
  hasBaseline: await hasSweepBaseline(database, networkId),
});

// Stored hosts supersede the network's snapshot, whichever scan left it.
const markObservationsStored = async (
  transaction,
  {scanId, networkId, observedHosts},
) => {
  await updateSweepHostCount(transaction, scanId, observedHosts.length);
  await deleteSweepSnapshot(transaction, networkId);
};

/**
 * Stores what a scan observed, with its findings. A `scan` is
 * `{scanId, networkId, ssid, isTrusted, seenAt, observedHosts}`.
 */
export const createInventoryWriter = context => {
  const {database, findings, onRecordsChanged, enqueueHostWrite} = context;

  const mergeScan = async ({scanId, networkId, seenAt, observedHosts}) => {
    const {storedHosts, hasBaseline} = await getInventory(database, networkId);
    const seenHosts = mergeObservations(observedHosts, storedHosts, {
      scanId,
      networkId,
      hasBaseline,
      seenAt,
      createHostId: createUuid,
    });
    const seenIds = new Set(seenHosts.map(host => host.id));
    const missedHosts = storedHosts.filter(host => !seenIds.has(host.id));
    return {seenHosts, missedHosts, isBaseline: !hasBaseline};
  };

  const writeHosts = async operation => {
    await database.runTransaction(operation);
    onRecordsChanged(['Host']);
  };

  const storeSeenHosts = async scan => {
    const {seenHosts, missedHosts} = await mergeScan(scan);
    const displacedHosts = getDisplacedHosts(seenHosts, missedHosts).map(
      host => ({...host, isPresent: false}),
    );
    await writeHosts(async transaction => {
      await hostRepository.saveHosts(transaction, [
        ...seenHosts,
        ...displacedHosts,
      ]);
      await saveSightings(transaction, seenHosts);
      await markObservationsStored(transaction, scan);
    });
    return seenHosts;
  };

  /** Stores the hosts of interrupted sweeps. It raises no finding, since the phone may have left. */
  const recoverSnapshots = async () => {
    for (const snapshot of await getSweepSnapshots(database)) {
      await storeSeenHosts(snapshot);
    }
  };

  /** For a rescan or an incomplete sweep. Resolves with the hosts that it saw. */
  const storeObservations = async (scan, coverage) => {
    const seenHosts = await storeSeenHosts(scan);
    await findings.recordFindings(
      evaluateHostFindings(seenHosts, {...scan, coverage}),
    );
    return seenHosts;
  };

  /** Resolves with `{isBaseline, changes}`. */
  const storeCompletedSweep = async scan => {
    const {scanId, networkId} = scan;
    const {seenHosts, missedHosts, isBaseline} = await mergeScan(scan);
    const {hosts, duplicateHostIds, changes, differences} = applyCompletedSweep(
      {seenHosts, missedHosts, isBaseline},
    );
    await writeHosts(async transaction => {
      await hostRepository.saveHosts(transaction, hosts);
      await saveSightings(
        transaction,
        hosts.filter(host => host.isPresent),
      );
      await markObservationsStored(transaction, scan);
    });

    const {detected, passed} = evaluateHostFindings(hosts, {
      ...scan,
      coverage: 'network',
    });
    await findings.recordFindings({
      detected,
      passed: [...passed, ...duplicateHostIds.flatMap(getHostFindingKeys)],
    });

    // Checkpoints advance last: after a failed write, the next sweep reports `changes`.
    await writeHosts(async transaction => {
      await hostRepository.deleteHosts(transaction, duplicateHostIds);
      await hostRepository.advanceCheckpoints(transaction, networkId);
      await insertHostDifferences(transaction, scanId, differences);
      await insertSweepBaseline(transaction, {
        networkId,
        createdAt: scan.seenAt,
      });
      await markSweepComplete(transaction, {scanId, isBaseline});
    });
    return {isBaseline, changes};
  };

  const markHostAbsent = id =>
    writeHosts(transaction => hostRepository.markHostAbsent(transaction, id));

  return {
    storeObservations: (scan, coverage) =>
      enqueueHostWrite(storeObservations, scan, coverage),
    storeCompletedSweep: scan => enqueueHostWrite(storeCompletedSweep, scan),
    recoverSnapshots: () => enqueueHostWrite(recoverSnapshots),
    markHostAbsent,
  };
};
