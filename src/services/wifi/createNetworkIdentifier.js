import {v4 as createUuid} from 'uuid';

import {
  getMatchingNetworkIds,
  getNetworkIdsByBssids,
  saveJoinedNetwork,
} from '../../storage/wifi/joinedNetworkRepository';
import {mergeJoinedNetworks} from '../../storage/wifi/mergeJoinedNetworks';

/**
 * Maps links to joined networks. Two links are on one network if they share a
 * `linkId` (a roam), a BSSID, or a trusted network that approves both BSSIDs.
 * The SSID plays no part, because anybody can copy it.
 */
export const createNetworkIdentifier = context => {
  const {database, clock, findings, trustedNetworks, reportError} = context;
  let cachedIdentity = null;

  const saveNetwork = ({id, link, duplicateIds}) =>
    database.runTransaction(async transaction => {
      await saveJoinedNetwork(transaction, {id, link, seenAt: clock.now()});
      for (const sourceId of duplicateIds) {
        await mergeJoinedNetworks(transaction, {sourceId, targetId: id});
      }
    });

  const resolveFindingsOfOtherNetworks = async (id, allTrustedNetworks) => {
    const trustedIds = await getNetworkIdsByBssids(
      database,
      allTrustedNetworks.flatMap(network => network.knownBssids),
    );
    await findings.resolveFindingsOfOtherNetworks([id, ...trustedIds]);
  };

  const recordLink = async (link, trustedNetworkId) => {
    const allTrustedNetworks = await trustedNetworks.getTrustedNetworks();
    const approvedBssids =
      allTrustedNetworks.find(({id}) => id === trustedNetworkId)?.knownBssids ??
      [];
    const [storedId, ...duplicateIds] = await getMatchingNetworkIds(database, {
      linkId: link.linkId,
      bssids: [link.bssid, ...approvedBssids],
    });

    const id = storedId ?? createUuid();
    try {
      await saveNetwork({id, link, duplicateIds});
      const wasMerged = duplicateIds.length > 0;
      if (wasMerged) {
        context.onRecordsChanged(['Host']);
      }
      if (wasMerged || id !== cachedIdentity?.networkId) {
        await resolveFindingsOfOtherNetworks(id, allTrustedNetworks);
      }
    } catch (error) {
      if (!storedId) {
        throw error;
      }
      // The records of a stored network stay readable on a full disk.
      reportError(error);
    }
    return id;
  };

  /** Resolves with the id of the joined network. Calls must not overlap. */
  const identifyNetwork = async (link, trustedNetworkId) => {
    const key = JSON.stringify([
      link.linkId,
      link.bssid,
      link.ssid,
      trustedNetworkId,
    ]);
    if (key !== cachedIdentity?.key) {
      cachedIdentity = {
        key,
        networkId: await recordLink(link, trustedNetworkId),
      };
    }
    return cachedIdentity.networkId;
  };

  const clearCache = () => {
    cachedIdentity = null;
  };

  return {identifyNetwork, clearCache};
};
