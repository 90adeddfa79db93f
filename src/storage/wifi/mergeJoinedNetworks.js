import {mergeNetworkHosts} from '../../domain/hosts/mergeNetworkHosts';
import {getNetworkHosts} from '../hosts/hostRepository';

const MOVED_TABLES = ['joinedNetworkBssids', 'wifiSurveys', 'sweepConsents'];

const moveHosts = async (transaction, {sourceId, targetId}) => {
  const changedHosts = mergeNetworkHosts({
    sourceHosts: await getNetworkHosts(transaction, sourceId),
    targetHosts: await getNetworkHosts(transaction, targetId),
    targetId,
  });
  await transaction.execute(
    `UPDATE hosts SET networkId = value ->> 'networkId', known = value ->> 'known',
       label = value ->> 'label', notes = value ->> 'notes'
     FROM json_each(?) WHERE hosts.id = value ->> 'id'`,
    [JSON.stringify(changedHosts)],
  );
  await transaction.execute(
    `UPDATE findings SET networkId = ?
     WHERE networkId = ? AND subject IN (SELECT id FROM hosts WHERE networkId = ?)`,
    [targetId, sourceId, targetId],
  );
};

/**
 * Moves the BSSIDs, surveys, sweep consent and hosts of `sourceId` to `targetId`.
 * Past sweeps, grades and other logs keep referring to the source row.
 */
export const mergeJoinedNetworks = async (
  transaction,
  {sourceId, targetId},
) => {
  for (const table of MOVED_TABLES) {
    await transaction.execute(
      `UPDATE OR REPLACE ${table} SET networkId = ? WHERE networkId = ?`,
      [targetId, sourceId],
    );
  }
  await moveHosts(transaction, {sourceId, targetId});
  await transaction.execute(
    `UPDATE joinedNetworks SET mergedIntoId = ?, lastLinkId = NULL
     WHERE ? IN (id, mergedIntoId)`,
    [targetId, sourceId],
  );
};
