import {createFlagger} from '../../domain/traffic/createFlagger';
import {createFlowTracker} from '../../domain/traffic/createFlowTracker';
import {getDestinationKey} from '../../domain/traffic/destinations';
import {PRIVATE_DNS_PORT} from '../../domain/traffic/standardPorts';
import {
  markPrivateDns,
  recordSessionActivity,
} from '../../storage/traffic/captureSessionRepository';
import {
  insertConnections,
  replaceConnection,
} from '../../storage/traffic/connectionRepository';
import {
  getKnownDestinations,
  saveKnownDestinations,
} from '../../storage/traffic/knownDestinationRepository';

// Bounds one transaction when records arrive as fast as they are taken.
const MAX_BATCHES_PER_WRITE = 4;

/** Names, flags and stores the records of one session. Calls must not overlap. */
export const createRecorder = (
  {platform: {trafficVpn}, database, clock},
  {sessionId, isBaseline},
) => {
  const flowTracker = createFlowTracker();
  const flagger = createFlagger({sessionId, isBaseline});
  const appLabelsByUid = new Map([[null, null]]);

  const describeConnections = async connections => {
    for (const {uid} of connections) {
      if (!appLabelsByUid.has(uid)) {
        appLabelsByUid.set(uid, await trafficVpn.getAppLabel(uid));
      }
    }
    return connections.map(connection => ({
      ...connection,
      appLabel: appLabelsByUid.get(connection.uid),
      destinationKey: getDestinationKey(connection),
    }));
  };

  const applyFlags = async (transaction, connections) => {
    if (connections.length === 0) {
      return [];
    }
    const knownDestinations = await getKnownDestinations(
      transaction,
      connections.map(connection => connection.destinationKey),
    );
    await saveKnownDestinations(transaction, {sessionId, connections});
    return flagger.flagConnections(connections, knownDestinations);
  };

  const checkPrivateDns = async () => {
    const {privateDnsMode} = await trafficVpn.getStatus();
    if (privateDnsMode !== 'off') {
      await markPrivateDns(database, sessionId);
    }
  };

  const storeChanges = async (changes, droppedCount) => {
    const added = await describeConnections(changes.added);
    const renamed = await describeConnections(changes.renamed);
    if (added.length + renamed.length + droppedCount === 0) {
      return;
    }
    await database.runTransaction(async transaction => {
      const connections = await applyFlags(transaction, added);
      await insertConnections(transaction, {sessionId, connections});
      for (const connection of await applyFlags(transaction, renamed)) {
        await replaceConnection(transaction, {sessionId, connection});
      }
      await recordSessionActivity(transaction, {
        id: sessionId,
        at: clock.now(),
        droppedCount,
      });
    });
    // Private DNS can begin mid-session, after a change of network or setting.
    if (added.some(connection => connection.destPort === PRIVATE_DNS_PORT)) {
      await checkPrivateDns();
    }
  };

  const takeBatches = async () => {
    let droppedCount = 0;
    for (let index = 0; index < MAX_BATCHES_PER_WRITE; index++) {
      const batch = await trafficVpn.takeRecords();
      droppedCount += batch.droppedCount;
      if (batch.records.length === 0) {
        return {droppedCount, isDrained: true};
      }
      batch.records.forEach(flowTracker.addRecord);
    }
    return {droppedCount, isDrained: false};
  };

  /** Stores the records that wait in the tunnel. Resolves with `{isDrained, hasDelayedFlows}`. */
  const storeRecords = async () => {
    const {droppedCount, isDrained} = await takeBatches();
    const changes = flowTracker.takeChanges(clock.now());
    await storeChanges(changes, droppedCount);
    return {isDrained, hasDelayedFlows: changes.hasDelayedFlows};
  };

  /** Stores everything that a closed tunnel left behind. */
  const flushRecords = async () => {
    let result;
    do {
      result = await storeRecords();
    } while (!result.isDrained);
    await storeChanges(flowTracker.takeChanges(Infinity), 0);
  };

  return {sessionId, checkPrivateDns, storeRecords, flushRecords};
};
