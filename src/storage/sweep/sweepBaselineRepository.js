export const hasSweepBaseline = async (database, networkId) => {
  const rows = await database.query(
    'SELECT networkId FROM sweepBaselines WHERE networkId = ?',
    [networkId],
  );
  return rows.length > 0;
};

/** Does nothing if `networkId` already has a baseline. */
export const insertSweepBaseline = (database, {networkId, createdAt}) =>
  database.execute(
    'INSERT OR IGNORE INTO sweepBaselines (networkId, createdAt) VALUES (?, ?)',
    [networkId, createdAt],
  );
