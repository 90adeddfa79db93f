const parseSessionRow = row => ({
  ...row,
  isBaseline: row.isBaseline === 1,
  hasPrivateDns: row.hasPrivateDns === 1,
});

export const insertSession = (database, {id, startedAt, isBaseline}) =>
  database.execute(
    `INSERT INTO captureSessions (id, state, startedAt, lastActivityAt, isBaseline)
     VALUES (?1, 'consent_needed', ?2, ?2, ?3)`,
    [id, startedAt, Number(isBaseline)],
  );

export const markSessionRunning = (database, {id, startedAt}) =>
  database.execute(
    `UPDATE captureSessions SET state = 'running', startedAt = ?2, lastActivityAt = ?2
     WHERE id = ?1`,
    [id, startedAt],
  );

export const markPrivateDns = (database, id) =>
  database.execute(
    'UPDATE captureSessions SET hasPrivateDns = 1 WHERE id = ?',
    [id],
  );

export const recordSessionActivity = (database, {id, at, droppedCount}) =>
  database.execute(
    `UPDATE captureSessions SET lastActivityAt = ?, droppedCount = droppedCount + ?
     WHERE id = ?`,
    [at, droppedCount, id],
  );

export const finishSession = (database, {id, state, stopReason, stoppedAt}) =>
  database.execute(
    'UPDATE captureSessions SET state = ?, stopReason = ?, stoppedAt = ? WHERE id = ?',
    [state, stopReason, stoppedAt, id],
  );

/** Ends every running session at its last activity, and deletes those that never began. */
export const closeOpenSessions = async (database, stopReason) => {
  await database.execute(
    "DELETE FROM captureSessions WHERE state = 'consent_needed'",
  );
  await database.execute(
    `UPDATE captureSessions SET state = 'error', stopReason = ?, stoppedAt = lastActivityAt
     WHERE state = 'running'`,
    [stopReason],
  );
};

export const getSession = async (database, id) => {
  const rows = await database.query(
    'SELECT * FROM captureSessions WHERE id = ?',
    [id],
  );
  return rows.map(parseSessionRow)[0] ?? null;
};

/** The sessions that had consent, newest first. */
export const getRecentSessions = async (database, limit) => {
  const rows = await database.query(
    `SELECT * FROM captureSessions WHERE state != 'consent_needed'
     ORDER BY rowid DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseSessionRow);
};

export const deleteSession = (database, id) =>
  database.execute('DELETE FROM captureSessions WHERE id = ?', [id]);

export const deleteSessionsStoppedBefore = (database, cutoffTime) =>
  database.execute('DELETE FROM captureSessions WHERE stoppedAt < ?', [
    cutoffTime,
  ]);

export const getSessionIdsStartedBefore = async (database, cutoffTime) => {
  const rows = await database.query(
    'SELECT id FROM captureSessions WHERE startedAt < ?',
    [cutoffTime],
  );
  return rows.map(row => row.id);
};
