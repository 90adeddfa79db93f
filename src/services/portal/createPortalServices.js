import {parseTypedAddress} from '../../domain/portal/parseTypedAddress';
import {getPortalObstacle} from '../../domain/portal/portalObstacles';
import {listProbeTargets} from '../../domain/portal/probeTargets';
import {deleteScan} from '../../storage/core/scanRepository';
import * as checkRepository from '../../storage/portal/portalCheckRepository';
import {createSharedRun} from '../concurrency/createSharedRun';
import {executePortalCheck} from './executePortalCheck';

/**
 * @typedef {object} PortalOutcome Has one property, or none if the check was cancelled.
 * @property {object} [check] The stored check.
 * @property {import('../../domain/system/obstacles').Obstacle} [obstacle]
 * @property {string} [addressError] What is wrong with a typed address, worded for the user.
 */

/** Checks the Wi-Fi network's sign-in page on request, and serves the stored checks. */
export const createPortalServices = context => {
  const {database, connection, system, scans, onProgress, onRecordsChanged} =
    context;
  const sharedRun = createSharedRun(() => {
    onRecordsChanged(['PortalCheck']);
    onProgress('portal', null);
  });

  const getNetwork = async () => {
    const {hasWifi} = await system.getHardware();
    const {isWifiEnabled, link, networkId} = await connection.getConnection();
    const obstacle = getPortalObstacle({hasWifi, isWifiEnabled, link});
    return {link, networkId, obstacle};
  };

  const checkNetwork = async (listTargets, signal) => {
    const {link, networkId, obstacle} = await getNetwork();
    if (obstacle) {
      return {obstacle};
    }
    const targets = listTargets(link);
    return scans.runScan({kind: 'portal', networkId, signal}, scan =>
      executePortalCheck(context, {...scan, link, networkId, targets}),
    );
  };

  /** A call made during a check shares that check's outcome. */
  const startRun = listTargets =>
    sharedRun.startOrJoinRun(signal => checkNetwork(listTargets, signal));

  /** @returns {Promise<PortalOutcome>} */
  const runCheck = () => startRun(listProbeTargets);

  /** @returns {Promise<PortalOutcome>} */
  const checkAddress = async typedText => {
    const {urls, error} = parseTypedAddress(typedText);
    return error
      ? {addressError: error}
      : startRun(() => urls.map(url => ({source: 'typed', url})));
  };

  /** Describes the current network and its latest check. It sends no request. */
  const getStatus = async () => {
    const network = await getNetwork();
    const check = await checkRepository.getLatestPortalCheck(
      database,
      network.networkId,
    );
    // A portal returns when its session expires.
    const isOutdated =
      check?.verdict === 'no_portal' && network.link.hasCaptivePortal;
    return {...network, check: isOutdated ? null : check};
  };

  const changeChecks = async operation => {
    await database.runTransaction(operation);
    onRecordsChanged(['PortalCheck']);
  };

  return {
    portal: {
      runCheck,
      checkAddress,
      cancelCheck: sharedRun.abortRun,
      getStatus,
      getPreviewHtml: id => checkRepository.getPortalPreviewHtml(database, id),
      getCheck: id => checkRepository.getPortalCheck(database, id),
      getRecentChecks: limit =>
        checkRepository.getRecentPortalChecks(database, limit),
      deleteCheck: id =>
        changeChecks(transaction => deleteScan(transaction, id)),
      deleteAllChecks: () =>
        changeChecks(checkRepository.deleteAllPortalChecks),
      // The checks were deleted with their scans, so only the screens need to know.
      purgeRecordsBefore: () => onRecordsChanged(['PortalCheck']),
      stop: sharedRun.cancelRun,
    },
  };
};
