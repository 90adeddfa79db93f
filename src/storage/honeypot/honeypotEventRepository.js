/** Skips events that are already stored, so a batch can be retried. */
export const insertHoneypotEvents = (database, events) =>
  database.execute(
    `INSERT OR IGNORE INTO honeypotEvents
       (id, portId, port, networkId, remoteIp, remotePort, at, connectionCount, preview)
     SELECT value ->> 'id', honeypotPorts.id, value ->> 'port', value ->> 'networkId',
       value ->> 'remoteIp', value ->> 'remotePort', value ->> 'at',
       value ->> 'connectionCount', value ->> 'preview'
     FROM json_each(?) LEFT JOIN honeypotPorts ON port = value ->> 'port'`,
    [JSON.stringify(events)],
  );

/** `previews` maps event ids to hex. */
export const updateHoneypotPreviews = (database, previews) =>
  database.execute(
    `UPDATE honeypotEvents SET preview = previews.value
     FROM json_each(?) AS previews WHERE honeypotEvents.id = previews.key`,
    [JSON.stringify(previews)],
  );

export const getHoneypotEvent = async (database, id) => {
  const [row] = await database.query(
    'SELECT * FROM honeypotEvents WHERE id = ?',
    [id],
  );
  return row ?? null;
};

export const getRecentHoneypotEvents = (database, limit) =>
  database.query(
    'SELECT * FROM honeypotEvents ORDER BY at DESC, rowid DESC LIMIT ?',
    [limit],
  );

export const getSourceEvents = (database, {networkId, remoteIp}, limit) =>
  database.query(
    `SELECT * FROM honeypotEvents WHERE networkId IS ? AND remoteIp = ?
     ORDER BY at DESC, rowid DESC LIMIT ?`,
    [networkId, remoteIp, limit],
  );

/** Resolves with `{networkId, remoteIp, lastSeenAt, connectionCount, ports}` rows, the latest first. */
export const getRecentSources = async (database, limit) => {
  const rows = await database.query(
    `SELECT networkId, remoteIp, MAX(at) AS lastSeenAt, SUM(connectionCount) AS connectionCount,
       json_group_array(DISTINCT port ORDER BY port) AS ports
     FROM honeypotEvents GROUP BY networkId, remoteIp ORDER BY lastSeenAt DESC LIMIT ?`,
    [limit],
  );
  return rows.map(row => ({...row, ports: JSON.parse(row.ports)}));
};

/** Follows a merge. Until then, a network whose BSSID the OS hid in the background has an id of its own. */
export const resolveEventNetworkId = async (database, networkId) => {
  const [row] = await database.query(
    'SELECT mergedIntoId FROM joinedNetworks WHERE id = ?',
    [networkId],
  );
  return row?.mergedIntoId ?? networkId;
};

/** Keeps the `keptCount` events of one source that were inserted last, whatever the clock said. */
export const trimSourceEvents = (database, {networkId, remoteIp}, keptCount) =>
  database.execute(
    `DELETE FROM honeypotEvents WHERE rowid IN (
       SELECT rowid FROM honeypotEvents WHERE networkId IS ? AND remoteIp = ?
       ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
    [networkId, remoteIp, keptCount],
  );

/** Keeps the `keptCount` events that were inserted last. */
export const trimHoneypotEvents = (database, keptCount) =>
  database.execute(
    `DELETE FROM honeypotEvents WHERE rowid IN (
       SELECT rowid FROM honeypotEvents ORDER BY rowid DESC LIMIT -1 OFFSET ?)`,
    [keptCount],
  );

export const deleteHoneypotEvent = (database, id) =>
  database.execute('DELETE FROM honeypotEvents WHERE id = ?', [id]);

export const deleteAllHoneypotEvents = database =>
  database.execute('DELETE FROM honeypotEvents');

export const deleteHoneypotEventsBefore = (database, cutoffTime) =>
  database.execute('DELETE FROM honeypotEvents WHERE at < ?', [cutoffTime]);
