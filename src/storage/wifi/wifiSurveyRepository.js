import {getAccessPointKey} from '../../domain/wifi/accessPoints';
import {
  getLatestScanIdWithBssid,
  getSurveyAccessPoints,
  insertSightings,
} from './wifiSightingRepository';

/**
 * @typedef {object} Survey One stored Wi-Fi scan.
 * @property {string} id The id of its Scan.
 * @property {number} scannedAt
 * @property {number} elapsedRealtimeMs
 * @property {?string} networkId The joined network that the phone was on.
 * @property {?string} connectedSsid
 * @property {?string} connectedBssid
 * @property {number} accessPointCount
 * @property {import('../../domain/wifi/accessPoints').AccessPoint[]} accessPoints Strongest first.
 */

const SELECT_SUMMARIES = `
  SELECT scanId AS id, scannedAt, elapsedRealtimeMs, networkId,
    ssid AS connectedSsid, connectedBssid, accessPointCount
  FROM wifiSurveys LEFT JOIN joinedNetworks ON joinedNetworks.id = networkId`;

const NEWEST_FIRST = 'ORDER BY scannedAt DESC, surveyKey DESC';

const querySurvey = async (database, clauses, parameters) => {
  const [summary] = await database.query(
    `${SELECT_SUMMARIES} ${clauses} LIMIT 1`,
    parameters,
  );
  if (!summary) {
    return null;
  }
  const accessPoints = await getSurveyAccessPoints(database, summary.id);
  return {...summary, accessPoints};
};

const keepNewestPerKey = accessPoints => {
  const entries = [...accessPoints]
    .sort((first, second) => first.seenAt - second.seenAt)
    .map(accessPoint => [getAccessPointKey(accessPoint), accessPoint]);
  return [...new Map(entries).values()];
};

export const insertSurvey = async (transaction, survey) => {
  const {id, networkId, connectedBssid, scannedAt, elapsedRealtimeMs} = survey;
  const accessPoints = keepNewestPerKey(survey.accessPoints);
  const [{surveyKey}] = await transaction.query(
    `INSERT INTO wifiSurveys
       (scanId, networkId, connectedBssid, scannedAt, elapsedRealtimeMs, accessPointCount)
     VALUES (?, ?, ?, ?, ?, ?) RETURNING surveyKey`,
    [
      id,
      networkId,
      connectedBssid,
      scannedAt,
      elapsedRealtimeMs,
      accessPoints.length,
    ],
  );
  await insertSightings(transaction, {surveyKey, scannedAt, accessPoints});
};

/** @returns {Promise<?Survey>} */
export const getSurvey = (database, id) =>
  querySurvey(database, 'WHERE scanId = ?', [id]);

/** The survey stored last, even if the phone's clock has since been set back. */
export const getLatestSurvey = database =>
  querySurvey(database, 'ORDER BY surveyKey DESC', []);

export const getLatestSurveyWithBssid = async (database, bssid) =>
  getSurvey(database, await getLatestScanIdWithBssid(database, bssid));

/**
 * The latest survey from `rangeFrom` to `rangeTo` (epoch milliseconds, inclusive).
 * With `networkId`, only surveys taken on that joined network count.
 * @returns {Promise<?Survey>}
 */
export const getLatestSurveyInRange = (
  database,
  {rangeFrom, rangeTo, networkId = null},
) =>
  networkId === null
    ? querySurvey(database, `WHERE scannedAt BETWEEN ? AND ? ${NEWEST_FIRST}`, [
        rangeFrom,
        rangeTo,
      ])
    : querySurvey(
        database,
        `WHERE networkId = ? AND scannedAt BETWEEN ? AND ? ${NEWEST_FIRST}`,
        [networkId, rangeFrom, rangeTo],
      );

/** Surveys without their `accessPoints`, newest first. */
export const getSurveySummaries = (database, limit) =>
  database.query(`${SELECT_SUMMARIES} ${NEWEST_FIRST} LIMIT ?`, [limit]);

// Emptying the child tables first avoids a cascade and a trigger run per survey.
export const deleteAllSurveys = async transaction => {
  await transaction.execute('DELETE FROM wifiSightings');
  await transaction.execute('DELETE FROM wifiBeacons');
  await transaction.execute('DELETE FROM wifiSurveys');
  await transaction.execute(
    `DELETE FROM scans WHERE kind = 'wifi' AND status != 'running'`,
  );
};
