import {buildQrRead} from '../../domain/qr/buildQrRead';
import {getCameraObstacle} from '../../domain/qr/cameraObstacles';
import {deleteScan} from '../../storage/core/scanRepository';
import {
  deleteAllQrReads,
  getRecentQrReads,
  insertQrRead,
} from '../../storage/qr/qrReadRepository';

/** The QR history. A read has the id of its Scan, and retention purges both together. */
export const createQrServices = ({
  platform,
  database,
  clock,
  scans,
  onRecordsChanged,
}) => {
  const getObstacle = async () => {
    const {hasCamera} = await platform.system.getHardware();
    const permissionStatus =
      await platform.permissions.checkPermission('camera');
    return getCameraObstacle({hasCamera, permissionStatus});
  };

  /** Stores `text` with its secrets masked. */
  const saveRead = async text => {
    await scans.runScan({kind: 'qr'}, ({scanId}) =>
      insertQrRead(database, {
        ...buildQrRead(text),
        id: scanId,
        readAt: clock.now(),
      }),
    );
    onRecordsChanged(['QrRead']);
  };

  const deleteRead = async id => {
    await deleteScan(database, id);
    onRecordsChanged(['QrRead']);
  };

  const deleteAllReads = async () => {
    await deleteAllQrReads(database);
    onRecordsChanged(['QrRead']);
  };

  return {
    qr: {
      getObstacle,
      saveRead,
      getRecentReads: limit => getRecentQrReads(database, limit),
      deleteRead,
      deleteAllReads,
    },
  };
};
