import {parseSearchWords} from '../domain/traffic/connectionSearch';

const parseConnectionRow = row => ({
  ...row,
  flagged: row.flagged === 1,
  flagReasons: row.flagReason?.split(',') ?? [],
});

/** Returns `{sql, parameters}`: a condition that selects the matching endpoints, or their flows. */
const buildEndpointCondition = ({sessionId, appLabel, query = ''}) => {
  const words = parseSearchWords(query);
  const conditions = [
    'sessionId = ?',
    ...words.map(() => 'INSTR(searchText, ?)'),
  ];
  const parameters = [sessionId, ...words];
  if (appLabel !== undefined) {
    conditions.push('appLabel = ?');
    parameters.push(appLabel ?? '');
  }
  const sql =
    conditions.length === 1
      ? conditions[0]
      : `endpointKey IN (SELECT endpointKey FROM trafficEndpoints WHERE ${conditions.join(' AND ')})`;
  return {sql, parameters};
};

/**
 * Returns a session's connections, newest first.
 * @param {object} filter
 * @param {string} filter.sessionId
 * @param {number} filter.limit
 * @param {string} [filter.query] Matches the app, names, IP, port and protocol.
 * @param {?string} [filter.appLabel] Null selects the connections of unknown apps.
 * @param {boolean} [filter.isFlaggedOnly]
 * @param {?number} [filter.maxId] Leaves out connections that were stored later.
 */
export const getConnections = async (database, filter) => {
  const {sql, parameters} = buildEndpointCondition(filter);
  const rows = await database.query(
    `SELECT * FROM connections WHERE id IN (
       SELECT id FROM trafficFlows
       WHERE ${sql} AND id <= ? ${filter.isFlaggedOnly ? 'AND flagReason IS NOT NULL' : ''}
       ORDER BY at DESC, id DESC LIMIT ?
     ) ORDER BY at DESC, id DESC`,
    [...parameters, filter.maxId ?? Number.MAX_SAFE_INTEGER, filter.limit],
  );
  return rows.map(parseConnectionRow);
};

/** The connection with its destination's `firstSeenAt` (null once forgotten), or null. */
export const getConnection = async (database, id) => {
  const rows = await database.query(
    `SELECT connections.*, firstSeenAt FROM connections
     LEFT JOIN knownDestinations USING (destinationKey) WHERE id = ?`,
    [id],
  );
  return rows.map(parseConnectionRow)[0] ?? null;
};

/** Each app's totals for `{sessionId, query?, appLabel?}`, busiest first. */
export const getAppTotals = (database, filter) => {
  const {sql, parameters} = buildEndpointCondition(filter);
  return database.query(
    `SELECT NULLIF(appLabel, '') AS appLabel, SUM(connectionCount) AS connectionCount,
       SUM(flaggedCount) AS flaggedCount, COUNT(DISTINCT destinationKey) AS destinationCount
     FROM trafficEndpoints WHERE ${sql}
     GROUP BY trafficEndpoints.appLabel ORDER BY connectionCount DESC, appLabel`,
    parameters,
  );
};

/** The totals of the `limit` busiest destinations for `{sessionId, appLabel}`. */
export const getDestinationTotals = (database, {limit, ...filter}) => {
  const {sql, parameters} = buildEndpointCondition(filter);
  return database.query(
    `SELECT destinationKey, SUM(connectionCount) AS connectionCount, SUM(flaggedCount) AS flaggedCount
     FROM trafficEndpoints WHERE ${sql}
     GROUP BY destinationKey ORDER BY connectionCount DESC, destinationKey LIMIT ?`,
    [...parameters, limit],
  );
};

/** Returns `{connectionCount, flaggedCount}` for the `bucketMs` that follow each of `startTimes`. */
export const countConnectionsByTime = (
  database,
  {sessionId, startTimes, bucketMs},
) =>
  database.query(
    `SELECT
       (SELECT COUNT(*) FROM trafficFlows
        WHERE sessionId = ?1 AND at >= value AND at < value + ?2) AS connectionCount,
       (SELECT COUNT(*) FROM trafficFlows
        WHERE sessionId = ?1 AND at >= value AND at < value + ?2
          AND flagReason IS NOT NULL) AS flaggedCount
     FROM json_each(?3)`,
    [sessionId, bucketMs, JSON.stringify(startTimes)],
  );
