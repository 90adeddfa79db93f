// Reads the phone owner's own records, for a report. Ranges are inclusive.
import {parseNfcReadRow} from '../nfc/nfcReadRepository';
import {parseQrReadRow} from '../qr/qrReadRepository';

/** The last audit with a run in the range. One row stands for a series of identical runs. */
export const getLatestAuditBetween = async (database, {rangeFrom, rangeTo}) => {
  const [row] = await database.query(
    `SELECT device, results, IIF(checkedAt <= ?2, checkedAt, firstCheckedAt) AS checkedAt
     FROM audits
     WHERE audits.checkedAt BETWEEN ?1 AND ?2 OR firstCheckedAt BETWEEN ?1 AND ?2
     ORDER BY sequence DESC LIMIT 1`,
    [rangeFrom, rangeTo],
  );
  return row ? {...row, results: JSON.parse(row.results)} : null;
};

/** The capture sessions that started in the range, and their flagged destinations. */
export const getTrafficBetween = async (database, {rangeFrom, rangeTo}) => ({
  sessions: await database.query(
    `SELECT startedAt, COALESCE(stoppedAt, lastActivityAt) AS endedAt, isBaseline,
       connectionCount, flaggedCount, droppedCount
     FROM captureSessions
     WHERE startedAt BETWEEN ? AND ? AND connectionCount > 0
     ORDER BY startedAt DESC`,
    [rangeFrom, rangeTo],
  ),
  flaggedDestinations: await database.query(
    `SELECT appLabel, destHost, destIp, destPort, protocol, dnsQuery,
       COUNT(*) AS connectionCount, group_concat(DISTINCT flagReason) AS flagReasons
     FROM connections
     WHERE flagReason IS NOT NULL
       AND sessionId IN (SELECT id FROM captureSessions WHERE startedAt BETWEEN ? AND ?)
     GROUP BY appLabel, destHost, destIp, destPort, protocol, dnsQuery
     ORDER BY connectionCount DESC`,
    [rangeFrom, rangeTo],
  ),
});

/** Lists each address once, as last seen in the range, with possible trackers first. */
export const getBluetoothDevicesBetween = (database, {rangeFrom, rangeTo}) =>
  database.query(
    `SELECT address, name, type, rssi, kind, maker, MAX(lastSeenAt) AS lastSeenAt
     FROM bluetoothDevices
     WHERE scanId IN (SELECT id FROM bluetoothScans WHERE updatedAt BETWEEN ? AND ?)
     GROUP BY address ORDER BY kind = 'tracker' DESC, name IS NULL, lastSeenAt DESC`,
    [rangeFrom, rangeTo],
  );

export const getQrReadsBetween = async (database, {rangeFrom, rangeTo}) => {
  const rows = await database.query(
    'SELECT * FROM qrReads WHERE readAt BETWEEN ? AND ? ORDER BY readAt DESC',
    [rangeFrom, rangeTo],
  );
  return rows.map(parseQrReadRow);
};

export const getNfcReadsBetween = async (database, {rangeFrom, rangeTo}) => {
  const rows = await database.query(
    'SELECT * FROM nfcReads WHERE readAt BETWEEN ? AND ? ORDER BY readAt DESC',
    [rangeFrom, rangeTo],
  );
  return rows.map(parseNfcReadRow);
};

export const getExposureResultsBetween = async (
  database,
  {rangeFrom, rangeTo},
) => {
  const rows = await database.query(
    `SELECT targetKind, targetLabel, found, checkedAt, breaches FROM exposureResults
     WHERE checkedAt BETWEEN ? AND ? ORDER BY checkedAt DESC`,
    [rangeFrom, rangeTo],
  );
  return rows.map(row => ({
    ...row,
    found: row.found === 1,
    breaches: JSON.parse(row.breaches),
  }));
};
