import {buildAccessPoints} from '../../domain/wifi/accessPoints';

// Bounds the cost of a query over a time range, however often the phone scanned.
const MAX_SEARCHED_SURVEY_COUNT = 2000;

const RECENT_SURVEYS = `(
  SELECT surveyKey, scannedAt, elapsedRealtimeMs FROM wifiSurveys
  WHERE scannedAt >= ? ORDER BY scannedAt DESC LIMIT ${MAX_SEARCHED_SURVEY_COUNT}
)`;

const SIGHTING_COLUMNS = `ssid, bssid, frequencyMhz, capabilities, rssi, isNew,
  scannedAt - ageMs AS seenAt, elapsedRealtimeMs - ageMs AS timestampMs`;

const parseSightingRows = rows =>
  buildAccessPoints(
    rows.map(row => ({
      ssid: row.ssid || null,
      bssid: row.bssid,
      frequencyMhz: row.frequencyMhz,
      capabilities: row.capabilities || null,
      rssi: row.rssi,
      isNew: row.isNew === 1,
      seenAt: row.seenAt,
      timestampMs: row.timestampMs,
    })),
  );

/** Each element of `accessPoints` must have its own `getAccessPointKey`. */
export const insertSightings = async (
  transaction,
  {surveyKey, scannedAt, accessPoints},
) => {
  const sightingsJson = JSON.stringify(
    accessPoints.map(accessPoint => ({
      bssid: accessPoint.bssid,
      ssid: accessPoint.ssid ?? '',
      frequencyMhz: accessPoint.frequencyMhz,
      capabilities: accessPoint.capabilities ?? '',
      rssi: accessPoint.rssi,
      ageMs: scannedAt - accessPoint.seenAt,
      isNew: accessPoint.isNew,
    })),
  );
  // Without a WHERE clause, SQLite reads ON CONFLICT as a join constraint.
  await transaction.execute(
    `INSERT INTO wifiBeacons
       (bssid, ssid, frequencyMhz, capabilities, sightingCount, lastSurveyKey)
     SELECT value ->> 'bssid', value ->> 'ssid', value ->> 'frequencyMhz',
       value ->> 'capabilities', 1, ?
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE
       SET sightingCount = sightingCount + 1, lastSurveyKey = excluded.lastSurveyKey`,
    [surveyKey, sightingsJson],
  );
  await transaction.execute(
    `INSERT INTO wifiSightings (surveyKey, beaconKey, rssi, ageMs, isNew)
     SELECT ?, beaconKey, value ->> 'rssi', value ->> 'ageMs', value ->> 'isNew'
     FROM json_each(?) CROSS JOIN wifiBeacons
     WHERE bssid = value ->> 'bssid'
       AND frequencyMhz = value ->> 'frequencyMhz'
       AND ssid = value ->> 'ssid'
       AND capabilities = value ->> 'capabilities'
     ORDER BY beaconKey`,
    [surveyKey, sightingsJson],
  );
};

/** Strongest first. */
export const getSurveyAccessPoints = async (database, scanId) =>
  parseSightingRows(
    await database.query(
      `SELECT ${SIGHTING_COLUMNS} FROM wifiSurveys
       JOIN wifiSightings USING (surveyKey)
       JOIN wifiBeacons USING (beaconKey)
       WHERE scanId = ? ORDER BY rssi DESC, bssid`,
      [scanId],
    ),
  );

/** The latest sighting since `since` of each BSSID and name, or of only `ssid`. Strongest first. */
export const getRecentAccessPoints = async (database, {ssid = null, since}) =>
  parseSightingRows(
    // With MAX, SQLite takes the other columns from the row that has the maximum.
    await database.query(
      `SELECT ${SIGHTING_COLUMNS}, MAX(surveyKey) FROM ${RECENT_SURVEYS}
       CROSS JOIN wifiSightings USING (surveyKey)
       CROSS JOIN wifiBeacons USING (beaconKey)
       WHERE ssid = COALESCE(?, ssid) AND seenAt >= ?
       GROUP BY bssid, ssid ORDER BY rssi DESC, bssid`,
      [since, ssid, since],
    ),
  );

/** Returns `{seenAt, rssi}` for each reading of `bssid` since `since`, oldest first. */
export const getSignalHistory = (database, {bssid, since}) =>
  database.query(
    `SELECT scannedAt - ageMs AS seenAt, MAX(rssi) AS rssi FROM ${RECENT_SURVEYS}
     CROSS JOIN wifiSightings USING (surveyKey)
     WHERE beaconKey IN (SELECT beaconKey FROM wifiBeacons WHERE bssid = ?)
       AND isNew AND seenAt >= ?
     GROUP BY surveyKey ORDER BY seenAt, surveyKey`,
    [since, bssid, since],
  );

/** The id of the latest scan that lists `bssid`, or null. */
export const getLatestScanIdWithBssid = async (database, bssid) => {
  const [row] = await database.query(
    `SELECT scanId FROM wifiSurveys CROSS JOIN wifiSightings USING (surveyKey)
     WHERE beaconKey IN (SELECT beaconKey FROM wifiBeacons WHERE bssid = ?)
       AND wifiSurveys.surveyKey <= (SELECT MAX(lastSurveyKey) FROM wifiBeacons WHERE bssid = ?)
     ORDER BY wifiSurveys.surveyKey DESC LIMIT 1`,
    [bssid, bssid],
  );
  return row?.scanId ?? null;
};
