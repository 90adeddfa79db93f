const SUMMARY_COLUMNS = 'id, networkId, ssid, checkedAt, verdict, host';

const parseCheckRow = row =>
  row ? {...row, trace: JSON.parse(row.trace)} : null;

export const insertPortalCheck = (
  database,
  {id, networkId, ssid, checkedAt, verdict, host, trace, previewHtml},
) =>
  database.execute(
    `INSERT INTO portalChecks (${SUMMARY_COLUMNS}, trace, previewHtml)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      networkId,
      ssid,
      checkedAt,
      verdict,
      host,
      JSON.stringify(trace),
      previewHtml,
    ],
  );

export const getPortalCheck = async (database, id) => {
  const [row] = await database.query(
    `SELECT ${SUMMARY_COLUMNS}, trace FROM portalChecks WHERE id = ?`,
    [id],
  );
  return parseCheckRow(row);
};

export const getLatestPortalCheck = async (database, networkId) => {
  const [row] = await database.query(
    `SELECT ${SUMMARY_COLUMNS}, trace FROM portalChecks
     WHERE networkId = ? ORDER BY sequence DESC LIMIT 1`,
    [networkId],
  );
  return parseCheckRow(row);
};

/** Lists checks without their traces, from the newest to the oldest. */
export const getRecentPortalChecks = (database, limit) =>
  database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM portalChecks ORDER BY sequence DESC LIMIT ?`,
    [limit],
  );

export const getPortalPreviewHtml = async (database, id) => {
  const [row] = await database.query(
    'SELECT previewHtml FROM portalChecks WHERE id = ?',
    [id],
  );
  return row?.previewHtml ?? null;
};

// Deleting a scan deletes its check.
export const deleteAllPortalChecks = database =>
  database.execute(
    `DELETE FROM scans WHERE kind = 'portal' AND status != 'running'`,
  );
