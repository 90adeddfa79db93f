import {buildSearchText} from '../../domain/traffic/connectionSearch';

const serializeConnection = connection => ({
  ...connection,
  appLabel: connection.appLabel ?? '',
  destHost: connection.destHost ?? '',
  dnsQuery: connection.dnsQuery ?? '',
  searchText: buildSearchText(connection),
  flagReason: connection.flagReasons.join() || null,
});

const addToSessionCounts = (
  transaction,
  {sessionId, connectionCount, flaggedCount},
) =>
  transaction.execute(
    `UPDATE captureSessions
     SET connectionCount = connectionCount + ?, flaggedCount = flaggedCount + ? WHERE id = ?`,
    [connectionCount, flaggedCount, sessionId],
  );

/** A connection without an `id` is given one. */
export const insertConnections = async (
  transaction,
  {sessionId, connections},
) => {
  const rows = connections.map(serializeConnection);
  const parameters = [sessionId, JSON.stringify(rows)];
  await transaction.execute(
    `INSERT INTO trafficEndpoints (sessionId, appLabel, destHost, destIp, destPort, protocol,
       dnsQuery, destinationKey, searchText, connectionCount, flaggedCount)
     SELECT ?1, value ->> 'appLabel', value ->> 'destHost', value ->> 'destIp',
       value ->> 'destPort', value ->> 'protocol', value ->> 'dnsQuery',
       value ->> 'destinationKey', value ->> 'searchText', 1, value ->> 'flagReason' IS NOT NULL
     FROM json_each(?2) WHERE true
     ON CONFLICT DO UPDATE SET connectionCount = connectionCount + 1,
       flaggedCount = flaggedCount + excluded.flaggedCount`,
    parameters,
  );
  await transaction.execute(
    `INSERT INTO trafficFlows (id, sessionId, endpointKey, flowId, at, hostSource, flagReason)
     SELECT value ->> 'id', ?1, endpointKey, value ->> 'flowId', value ->> 'at',
       value ->> 'hostSource', value ->> 'flagReason'
     FROM json_each(?2) CROSS JOIN trafficEndpoints
     WHERE sessionId = ?1 AND appLabel = value ->> 'appLabel'
       AND destHost = value ->> 'destHost' AND destIp = value ->> 'destIp'
       AND destPort = value ->> 'destPort' AND protocol = value ->> 'protocol'
       AND dnsQuery = value ->> 'dnsQuery'`,
    parameters,
  );
  await addToSessionCounts(transaction, {
    sessionId,
    connectionCount: rows.length,
    flaggedCount: rows.filter(row => row.flagReason !== null).length,
  });
};

export const deleteConnection = async (transaction, id) => {
  const [flow] = await transaction.query(
    `DELETE FROM trafficFlows WHERE id = ?
     RETURNING sessionId, endpointKey, flagReason`,
    [id],
  );
  if (!flow) {
    return;
  }
  const flaggedCount = flow.flagReason === null ? 0 : -1;
  await transaction.execute(
    `UPDATE trafficEndpoints
     SET connectionCount = connectionCount - 1, flaggedCount = flaggedCount + ?
     WHERE endpointKey = ?`,
    [flaggedCount, flow.endpointKey],
  );
  await transaction.execute(
    'DELETE FROM trafficEndpoints WHERE endpointKey = ? AND connectionCount = 0',
    [flow.endpointKey],
  );
  await addToSessionCounts(transaction, {
    sessionId: flow.sessionId,
    connectionCount: -1,
    flaggedCount,
  });
};

/** Rewrites the stored connection of the same flow, unless the user has deleted it. */
export const replaceConnection = async (
  transaction,
  {sessionId, connection},
) => {
  const [flow] = await transaction.query(
    'SELECT id FROM trafficFlows WHERE sessionId = ? AND at = ? AND flowId = ?',
    [sessionId, connection.at, connection.flowId],
  );
  if (flow) {
    await deleteConnection(transaction, flow.id);
    await insertConnections(transaction, {
      sessionId,
      connections: [{...connection, id: flow.id}],
    });
  }
};

export const deleteConnectionsBefore = async (
  transaction,
  {sessionId, cutoffTime},
) => {
  await transaction.execute(
    'DELETE FROM trafficFlows WHERE sessionId = ? AND at < ?',
    [sessionId, cutoffTime],
  );
  await transaction.execute(
    `UPDATE trafficEndpoints SET (connectionCount, flaggedCount) = (
       SELECT COUNT(*), COUNT(flagReason) FROM trafficFlows
       WHERE endpointKey = trafficEndpoints.endpointKey
     ) WHERE sessionId = ?`,
    [sessionId],
  );
  await transaction.execute(
    'DELETE FROM trafficEndpoints WHERE sessionId = ? AND connectionCount = 0',
    [sessionId],
  );
  await transaction.execute(
    `UPDATE captureSessions SET (connectionCount, flaggedCount) = (
       SELECT COUNT(*), COUNT(flagReason) FROM trafficFlows WHERE sessionId = ?1
     ) WHERE id = ?1`,
    [sessionId],
  );
};
