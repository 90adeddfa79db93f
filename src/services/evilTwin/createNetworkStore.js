import {v4 as createUuid} from 'uuid';

import {buildTrustIndex} from '../../domain/evilTwin/buildTrustIndex';
import {addHistoryEvent} from '../../domain/evilTwin/trustedNetwork';
import {
  getTrustedNetworks,
  saveTrustedNetworks,
} from '../../storage/evilTwin/trustedNetworkRepository';

/** Caches the trusted networks and their index. Callers serialize the writes. */
export const createNetworkStore = ({platform, clock, onRecordsChanged}) => {
  let cachedNetworks = null;
  let cachedIndex = null;

  const getNetworks = async () => {
    if (cachedNetworks === null) {
      const storedNetworks = await getTrustedNetworks(platform.keyValueStore);
      // A write may have filled the cache during the read.
      cachedNetworks ??= storedNetworks;
    }
    return cachedNetworks;
  };

  const getTrustIndex = async () => {
    await getNetworks();
    cachedIndex ??= buildTrustIndex(cachedNetworks ?? []);
    return cachedIndex;
  };

  const saveNetworks = async networks => {
    await saveTrustedNetworks(platform.keyValueStore, networks);
    cachedNetworks = networks;
    cachedIndex = null;
    onRecordsChanged(['TrustedNetwork']);
  };

  /** Inserts or replaces `network`, and adds `event`, if given, to its history. */
  const saveNetwork = async (network, event) => {
    const networksById = new Map(
      (await getNetworks()).map(stored => [stored.id, stored]),
    );
    networksById.set(
      network.id,
      event
        ? addHistoryEvent(network, {
            id: createUuid(),
            at: clock.now(),
            ...event,
          })
        : network,
    );
    await saveNetworks([...networksById.values()]);
  };

  return {
    getNetworks,
    getTrustIndex,
    saveNetwork,
    getNetwork: async id =>
      (await getNetworks()).find(network => network.id === id) ?? null,
    deleteNetwork: async id =>
      saveNetworks((await getNetworks()).filter(network => network.id !== id)),
    clearCache: () => {
      cachedNetworks = null;
      cachedIndex = null;
    },
  };
};
