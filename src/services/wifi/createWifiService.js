import {deleteScan} from '../../storage/core/scanRepository';
import * as sightingRepository from '../../storage/wifi/wifiSightingRepository';
import * as surveyRepository from '../../storage/wifi/wifiSurveyRepository';
import {createCheckRunner} from './createCheckRunner';
import {createScanProcessor} from './createScanProcessor';
import {getScanObstacle} from './getScanObstacle';

/** Scans Wi-Fi, listens for the system's scans, and serves the stored surveys. */
export const createWifiService = context => {
  const {platform, database, clock, onRecordsChanged, reportError} = context;
  const scanProcessor = createScanProcessor(context);
  const checkRunner = createCheckRunner({...context, scanProcessor});
  let unsubscribeFromScans = null;

  /** Handles the event that the OS raises after any app's scan. */
  const processSystemScan = async () => {
    try {
      const {newRowCount} = await scanProcessor.processCachedResults();
      if (newRowCount > 0) {
        checkRunner.clearLastResult();
      }
    } catch (error) {
      // Android also announces scans whose results this app is not allowed to read.
      if ((await getScanObstacle(platform)) === null) {
        throw error;
      }
    }
  };

  /** Resolves with one list of `{seenAt, rssi}` per element of `bssids`. */
  const getRecentSignalHistories = ({bssids, durationMs}) => {
    const since = clock.now() - durationMs;
    return Promise.all(
      bssids.map(bssid =>
        sightingRepository.getSignalHistory(database, {bssid, since}),
      ),
    );
  };

  const deleteSurvey = async id => {
    await deleteScan(database, id);
    onRecordsChanged(['Scan', 'WifiScan']);
  };

  const deleteAllSurveys = async () => {
    await database.runTransaction(surveyRepository.deleteAllSurveys);
    onRecordsChanged(['Scan', 'WifiScan']);
  };

  const start = () => {
    unsubscribeFromScans = platform.localNetwork.subscribeToScanResults(() =>
      processSystemScan().catch(reportError),
    );
  };

  const stop = async () => {
    unsubscribeFromScans?.();
    unsubscribeFromScans = null;
    await checkRunner.cancelChecks();
    await scanProcessor.resetCursor();
  };

  return {
    processWifiScan: scanProcessor.processWifiScan,
    processSystemScan,
    runWifiCheck: checkRunner.runWifiCheck,
    runWifiCheckIfDue: checkRunner.runWifiCheckIfDue,
    canListNetworks: () => platform.wifi.canListNetworks,
    getScanObstacle: () => getScanObstacle(platform),
    getLatestSurvey: () => surveyRepository.getLatestSurvey(database),
    getSurvey: id => surveyRepository.getSurvey(database, id),
    getSurveySummaries: limit =>
      surveyRepository.getSurveySummaries(database, limit),
    getLatestSurveyWithBssid: bssid =>
      surveyRepository.getLatestSurveyWithBssid(database, bssid),
    getRecentAccessPoints: filter =>
      sightingRepository.getRecentAccessPoints(database, filter),
    getRecentSignalHistories,
    deleteSurvey,
    deleteAllSurveys,
    // The scan service has already deleted the surveys, with their scans.
    purgeRecordsBefore: () => onRecordsChanged(['WifiScan']),
    start,
    stop,
  };
};
