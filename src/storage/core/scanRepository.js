export const insertScan = (database, {id, kind, networkId, startedAt}) =>
  database.execute(
    `INSERT INTO scans (id, kind, networkId, startedAt, status)
     VALUES (?, ?, ?, ?, 'running')`,
    [id, kind, networkId, startedAt],
  );

export const finishScan = (database, {id, status, error, endedAt}) =>
  database.execute(
    'UPDATE scans SET status = ?, error = ?, endedAt = ? WHERE id = ?',
    [status, error, endedAt, id],
  );

/** Marks every running scan that is not in `activeIds` as failed. */
export const failInterruptedScans = (database, activeIds) =>
  database.execute(
    `UPDATE scans SET status = 'failed', error = 'interrupted', endedAt = startedAt
     WHERE status = 'running' AND id NOT IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(activeIds)],
  );

export const deleteScan = (database, id) =>
  database.execute('DELETE FROM scans WHERE id = ?', [id]);

export const deleteScansBefore = (database, cutoffTime) =>
  database.execute(
    `DELETE FROM scans WHERE startedAt < ? AND status != 'running'`,
    [cutoffTime],
  );
