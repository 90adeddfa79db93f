const SELECT_ENDED_SWEEPS = `
  SELECT sweeps.*, scans.startedAt, scans.endedAt, scans.status, (
    SELECT json_group_object(type, count) FROM (
      SELECT type, COUNT(*) AS count FROM hostDifferences
      WHERE scanId = sweeps.scanId GROUP BY type
    )
  ) AS differenceCounts, (
    SELECT MIN(bssid) FROM joinedNetworkBssids WHERE networkId = sweeps.networkId
  ) AS networkBssid
  FROM sweeps JOIN scans ON scans.id = sweeps.scanId
  WHERE scans.status != 'running'`;

const parseSweepRow = row => ({
  ...row,
  isClipped: row.isClipped === 1,
  isComplete: row.isComplete === 1,
  isBaseline: row.isBaseline === 1,
  dnsServers: JSON.parse(row.dnsServers),
  differenceCounts: JSON.parse(row.differenceCounts),
});

export const insertSweep = (database, sweep) =>
  database.execute(
    `INSERT INTO sweeps (scanId, networkId, ssid, cidr, isClipped, gateway, dnsServers)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      sweep.scanId,
      sweep.networkId,
      sweep.ssid,
      sweep.cidr,
      Number(sweep.isClipped),
      sweep.gateway,
      JSON.stringify(sweep.dnsServers),
    ],
  );

export const updateSweepHostCount = (database, scanId, hostCount) =>
  database.execute('UPDATE sweeps SET hostCount = ? WHERE scanId = ?', [
    hostCount,
    scanId,
  ]);

export const updateSweepProblem = (database, scanId, problem) =>
  database.execute('UPDATE sweeps SET problem = ? WHERE scanId = ?', [
    problem,
    scanId,
  ]);

export const markSweepComplete = (database, {scanId, isBaseline}) =>
  database.execute(
    'UPDATE sweeps SET isComplete = 1, isBaseline = ? WHERE scanId = ?',
    [Number(isBaseline), scanId],
  );

export const getSweep = async (database, scanId) => {
  const [row] = await database.query(
    `${SELECT_ENDED_SWEEPS} AND sweeps.scanId = ?`,
    [scanId],
  );
  return row ? parseSweepRow(row) : null;
};

export const getLatestSweep = async (database, networkId) => {
  const [row] = await database.query(
    `${SELECT_ENDED_SWEEPS} AND sweeps.networkId = ?
     ORDER BY sequence DESC LIMIT 1`,
    [networkId],
  );
  return row ? parseSweepRow(row) : null;
};

/** Lists the sweeps of every network, most recent first. */
export const getRecentSweeps = async (database, limit) => {
  const rows = await database.query(
    `${SELECT_ENDED_SWEEPS} ORDER BY sequence DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseSweepRow);
};

/**
 * Lists each network's last sweep that started from `rangeFrom` to `rangeTo`
 * inclusive. Only a sweep with `isComplete` covered its network.
 */
export const getLatestSweepsBetween = async (
  database,
  {rangeFrom, rangeTo},
) => {
  const rows = await database.query(
    `${SELECT_ENDED_SWEEPS} AND sequence IN (
       SELECT MAX(sequence) FROM sweeps JOIN scans ON scans.id = sweeps.scanId
       WHERE kind = 'sweep' AND startedAt BETWEEN ? AND ? AND status != 'running'
       GROUP BY sweeps.networkId
     ) ORDER BY sequence DESC`,
    [rangeFrom, rangeTo],
  );
  return rows.map(parseSweepRow);
};

/** Deletes every ended sweep with its sightings. Hosts and baselines stay. */
export const deleteAllSweeps = database =>
  database.execute(
    `DELETE FROM scans WHERE kind = 'sweep' AND status != 'running'`,
  );
