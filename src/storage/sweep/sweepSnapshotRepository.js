/** Replaces the snapshot of `networkId`. */
export const saveSweepSnapshot = (
  database,
  {networkId, scanId, seenAt, observedHosts},
) =>
  database.execute(
    `INSERT OR REPLACE INTO sweepSnapshots (networkId, scanId, seenAt, observedHosts)
     VALUES (?, ?, ?, ?)`,
    [networkId, scanId, seenAt, JSON.stringify(observedHosts)],
  );

export const getSweepSnapshots = async database => {
  const rows = await database.query('SELECT * FROM sweepSnapshots');
  return rows.map(row => ({
    ...row,
    observedHosts: JSON.parse(row.observedHosts),
  }));
};

export const deleteSweepSnapshot = (database, networkId) =>
  database.execute('DELETE FROM sweepSnapshots WHERE networkId = ?', [
    networkId,
  ]);
