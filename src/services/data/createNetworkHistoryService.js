import {deleteUnreferencedNetworks} from '../../storage/data/networkHistoryRepository';

/**
 * Applies retention to the joined networks, which amount to a location history.
 * It must come after every service whose records refer to a network.
 */
export const createNetworkHistoryService = context => {
  const {platform, database, trustedNetworks, onRecordsChanged} = context;

  const purgeRecordsBefore = async cutoffTime => {
    // At startup, `connection.getConnection` would announce the link before Guardian subscribes.
    const {link} = await platform.localNetwork.getNetworkState();
    const networks = await trustedNetworks.getTrustedNetworks();
    const deletedCount = await deleteUnreferencedNetworks(database, {
      cutoffTime,
      currentLinkId: link?.linkId ?? null,
      trustedBssids: networks.flatMap(({knownBssids}) => knownBssids),
    });
    if (deletedCount > 0) {
      onRecordsChanged(['JoinedNetwork']);
    }
  };

  return {purgeRecordsBefore};
};
