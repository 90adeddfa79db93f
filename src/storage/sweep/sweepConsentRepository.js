export const hasSweepConsent = async (database, networkId) => {
  const rows = await database.query(
    'SELECT networkId FROM sweepConsents WHERE networkId = ?',
    [networkId],
  );
  return rows.length > 0;
};

export const insertSweepConsent = (database, {networkId, grantedAt}) =>
  database.execute(
    'INSERT OR IGNORE INTO sweepConsents (networkId, grantedAt) VALUES (?, ?)',
    [networkId, grantedAt],
  );

export const deleteSweepConsent = (database, networkId) =>
  database.execute('DELETE FROM sweepConsents WHERE networkId = ?', [
    networkId,
  ]);
