import {parseSearchWords} from '../../domain/traffic/connectionSearch';

export const RECENT_FLOW_COUNT = 2000;

const NEWEST_FIRST = 'ORDER BY at DESC, id DESC';

const parseConnectionRow = row => ({
  ...row,
  flagged: row.flagged === 1,
  flagReasons: row.flagReason?.split(',') ?? [],
});

/** Returns `{sql, parameters}`: a condition that selects the matching endpoints. */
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
  return {sql: conditions.join(' AND '), parameters};
};

const buildFlowCondition = ({maxId, isFlaggedOnly}) => ({
  sql: `id <= ? ${isFlaggedOnly ? 'AND flagReason IS NOT NULL' : ''}`,
  parameters: [maxId ?? Number.MAX_SAFE_INTEGER],
});

const searchRecentFlows = (database, filter) => {
  const flows = buildFlowCondition(filter);
  const endpoints = buildEndpointCondition(filter);
  return database.query(
    `SELECT * FROM connections WHERE id IN (
       SELECT id FROM (
         SELECT id, at, endpointKey FROM trafficFlows WHERE sessionId = ? AND ${flows.sql}
         ${NEWEST_FIRST} LIMIT ?
       ) CROSS JOIN trafficEndpoints USING (endpointKey)
       WHERE ${endpoints.sql} ${NEWEST_FIRST} LIMIT ?
     ) ${NEWEST_FIRST}`,
    [
      filter.sessionId,
      ...flows.parameters,
      Math.max(RECENT_FLOW_COUNT, filter.limit),
      ...endpoints.parameters,
      filter.limit,
    ],
  );
};

const searchAllEndpoints = (database, filter) => {
  const flows = buildFlowCondition(filter);
  const endpoints = buildEndpointCondition(filter);
  return database.query(
    `SELECT * FROM connections WHERE id IN (
       SELECT id FROM trafficFlows
       WHERE endpointKey IN (SELECT endpointKey FROM trafficEndpoints WHERE ${endpoints.sql})
         AND ${flows.sql}
       ${NEWEST_FIRST} LIMIT ?
     ) ${NEWEST_FIRST}`,
    [...endpoints.parameters, ...flows.parameters, filter.limit],
  );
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
  // A frequent match fills the page from the newest flows, whatever the session's size.
  const recentRows = await searchRecentFlows(database, filter);
  const hasEndpointFilter =
    Boolean(filter.query) || filter.appLabel !== undefined;
  const rows =
    hasEndpointFilter && recentRows.length < filter.limit
      ? await searchAllEndpoints(database, filter)
      : recentRows;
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
