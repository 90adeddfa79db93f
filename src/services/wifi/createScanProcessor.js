import pLimit from 'p-limit';

import {parseLink} from '../../domain/wifi/parseLink';
import {
  buildScanCursor,
  INITIAL_SCAN_CURSOR,
  parseScan,
} from '../../domain/wifi/parseScan';
import {
  getLatestSurvey,
  insertSurvey,
} from '../../storage/wifi/wifiSurveyRepository';

/** The one path of every Wi-Fi scan: parse, evaluate for the alarm, store. */
export const createScanProcessor = context => {
  const {
    platform,
    database,
    clock,
    scans,
    connection,
    evilTwin,
    onRecordsChanged,
  } = context;
  const enqueue = pLimit(1);
  let cursor = null;
  let totalNewRowCount = 0;

  // Android's scan cache outlives this process.
  const loadCursor = async () => {
    const survey = await getLatestSurvey(database);
    return survey ? buildScanCursor(survey) : INITIAL_SCAN_CURSOR;
  };

  const storeScan = async scan => {
    const {networkId, link} = await connection.getConnection();
    await scans.runScan({kind: 'wifi', networkId}, ({scanId}) =>
      database.runTransaction(transaction =>
        insertSurvey(transaction, {
          ...scan,
          id: scanId,
          networkId,
          connectedBssid: link?.bssid ?? null,
        }),
      ),
    );
    onRecordsChanged(['WifiScan']);
  };

  const processResults = async (results, scannedAt) => {
    cursor ??= await loadCursor();
    const {scan, nextCursor} = parseScan(results, scannedAt, cursor);
    const {accessPoints} = scan;
    const newRowCount = accessPoints.filter(({isNew}) => isNew).length;

    // The alarm precedes every write, so that a full disk cannot suppress it.
    try {
      const {link} = await platform.localNetwork.getNetworkState();
      await evilTwin.evaluateObservation({accessPoints, link: parseLink(link)});
      cursor = nextCursor;
      totalNewRowCount += newRowCount;
    } finally {
      if (newRowCount > 0) {
        await storeScan(scan);
      }
    }
    return {accessPoints, newRowCount};
  };

  return {
    /** Takes `{elapsedRealtimeMs, rows}` and resolves with `{accessPoints, newRowCount}`. */
    processWifiScan: results => enqueue(processResults, results, clock.now()),
    /** Processes the rows that the OS holds now. */
    processCachedResults: () =>
      enqueue(async () =>
        processResults(await platform.wifi.getScanResults(), clock.now()),
      ),
    getTotalNewRowCount: () => totalNewRowCount,
    /** Waits for queued scans, then forgets which rows were processed. */
    resetCursor: () =>
      enqueue(() => {
        cursor = null;
      }),
  };
};
