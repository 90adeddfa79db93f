import {NFC_OBSTACLES} from '../../domain/nfc/nfcObstacles';
import {buildNfcRead} from '../../domain/nfc/nfcRead';
import {deleteScan} from '../../storage/core/scanRepository';
import {
  deleteAllNfcReads,
  getNfcRead,
  getRecentNfcReads,
  insertNfcRead,
} from '../../storage/nfc/nfcReadRepository';
import {createTagWatcher} from './createTagWatcher';

/** The NFC reader and its history. A read has the id of its Scan, and retention purges both together. */
export const createNfcServices = ({
  platform,
  database,
  clock,
  scans,
  onRecordsChanged,
  reportError,
}) => {
  const {watchTags, stopWatching} = createTagWatcher({platform, reportError});
  let unsubscribeFromState = null;

  const getObstacle = async () => {
    const {hasNfc} = await platform.system.getHardware();
    if (!hasNfc) {
      return NFC_OBSTACLES.missing;
    }
    return (await platform.nfc.isEnabled()) ? null : NFC_OBSTACLES.off;
  };

  /** Stores a `Tag` with its secrets masked. */
  const saveRead = async tag => {
    await scans.runScan({kind: 'nfc'}, ({scanId}) =>
      insertNfcRead(database, {
        ...buildNfcRead(tag),
        id: scanId,
        readAt: clock.now(),
      }),
    );
    onRecordsChanged(['NfcRead']);
  };

  const deleteRead = async id => {
    await deleteScan(database, id);
    onRecordsChanged(['NfcRead']);
  };

  const deleteAllReads = async () => {
    await deleteAllNfcReads(database);
    onRecordsChanged(['NfcRead']);
  };

  const start = () => {
    unsubscribeFromState = platform.nfc.subscribeToStateChanges(() =>
      onRecordsChanged(['DeviceStatus']),
    );
  };

  const stop = async () => {
    unsubscribeFromState?.();
    await stopWatching();
  };

  return {
    nfc: {
      usesSystemSheet: platform.os === 'ios',
      getObstacle,
      watchTags,
      saveRead,
      getRead: id => getNfcRead(database, id),
      getRecentReads: limit => getRecentNfcReads(database, limit),
      deleteRead,
      deleteAllReads,
      start,
      stop,
    },
  };
};
