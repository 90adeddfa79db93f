import {HOST_COLUMNS, parseHostRow} from './hostRepository';

const parseDifferenceRow = row => ({
  type: row.type,
  ...JSON.parse(row.details),
});

export const insertHostDifferences = (database, scanId, differences) =>
  database.execute(
    `INSERT INTO hostDifferences (scanId, type, hostId, details)
     SELECT ?, value ->> 'type', value ->> 'hostId', value -> 'details'
     FROM json_each(?)`,
    [scanId, JSON.stringify(differences)],
  );

/** Lists the hosts that appeared, changed or left in a sweep, each with its `difference`. */
export const getDifferingHosts = async (database, scanId) => {
  const rows = await database.query(
    `SELECT ${HOST_COLUMNS}, type, details
     FROM hostDifferences JOIN hosts ON hosts.id = hostId
     WHERE scanId = ?`,
    [scanId],
  );
  return rows.map(row => {
    const difference = parseDifferenceRow(row);
    return {...parseHostRow(row), ip: difference.ip, difference};
  });
};

/** Lists the latest differences of one host, most recent first. */
export const getHostDifferences = async (database, {hostId, limit}) => {
  const rows = await database.query(
    `SELECT scanId, startedAt, type, details
     FROM hostDifferences JOIN scans ON scans.id = scanId
     WHERE hostId = ? ORDER BY startedAt DESC LIMIT ?`,
    [hostId, limit],
  );
  return rows.map(row => ({
    ...parseDifferenceRow(row),
    scanId: row.scanId,
    at: row.startedAt,
  }));
};
