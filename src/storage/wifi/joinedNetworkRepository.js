export const getJoinedNetwork = async (database, id) => {
  const [network] = await database.query(
    'SELECT id, ssid, firstSeenAt, lastSeenAt FROM joinedNetworks WHERE id = ?',
    [id],
  );
  return network ?? null;
};

export const getNetworkIdsByBssids = async (database, bssids) => {
  const rows = await database.query(
    `SELECT DISTINCT networkId FROM joinedNetworkBssids
     WHERE bssid IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(bssids)],
  );
  return rows.map(row => row.networkId);
};

const rankNetworkIds = async (database, {ids, linkId}) => {
  const rows = await database.query(
    `SELECT id FROM joinedNetworks WHERE id IN (SELECT value FROM json_each(?))
     ORDER BY
       (SELECT COUNT(*) FROM hosts
        WHERE networkId = joinedNetworks.id AND (known OR label IS NOT NULL OR notes IS NOT NULL)) DESC,
       (SELECT COUNT(*) FROM scans WHERE kind = 'sweep' AND networkId = joinedNetworks.id) DESC,
       lastLinkId = ? DESC,
       firstSeenAt`,
    [JSON.stringify(ids), linkId],
  );
  return rows.map(row => row.id);
};

/**
 * Returns the networks last joined as `linkId` or through one of `bssids`.
 * The one with the most hosts that the user edited is first. Ties go to the one
 * with the most sweeps, then to that of `linkId`.
 */
export const getMatchingNetworkIds = async (database, {linkId, bssids}) => {
  const rows = await database.query(
    `SELECT id FROM joinedNetworks
     WHERE lastLinkId = ? OR id IN (
       SELECT networkId FROM joinedNetworkBssids
       WHERE bssid IN (SELECT value FROM json_each(?))
     )`,
    [linkId, JSON.stringify(bssids)],
  );
  const ids = rows.map(row => row.id);
  // Ranking reads every past sweep, and Home waits for this function at launch.
  return ids.length > 1 ? rankNetworkIds(database, {ids, linkId}) : ids;
};

/** Records that the network `id` was joined as `link`. A withheld SSID keeps the stored one. */
export const saveJoinedNetwork = async (transaction, {id, link, seenAt}) => {
  await transaction.execute(
    `INSERT INTO joinedNetworks (id, ssid, lastLinkId, firstSeenAt, lastSeenAt)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       ssid = COALESCE(excluded.ssid, ssid),
       lastLinkId = excluded.lastLinkId,
       lastSeenAt = excluded.lastSeenAt`,
    [id, link.ssid, link.linkId, seenAt, seenAt],
  );
  if (link.bssid !== null) {
    await transaction.execute(
      'INSERT OR REPLACE INTO joinedNetworkBssids (bssid, networkId) VALUES (?, ?)',
      [link.bssid, id],
    );
  }
};
