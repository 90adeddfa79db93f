// Each entry of `results` has only checkId, status and summary.
const AUDIT_COLUMNS = 'id, firstCheckedAt, checkedAt, device, results';

const parseAuditRow = row => ({...row, results: JSON.parse(row.results)});

const serializeSummaries = results =>
  JSON.stringify(
    results.map(({checkId, status, summary}) => ({checkId, status, summary})),
  );

const serializeFullResults = results =>
  JSON.stringify(
    Object.fromEntries(results.map(result => [result.checkId, result])),
  );

/** Inserts an audit, or only advances `checkedAt` of the latest one if it is identical. */
export const saveAudit = async (
  transaction,
  {id, checkedAt, device, results},
) => {
  const fullResults = serializeFullResults(results);
  const updatedCount = await transaction.execute(
    `UPDATE audits SET checkedAt = ?
     WHERE sequence = (SELECT MAX(sequence) FROM audits)
       AND device = ? AND fullResults = ?`,
    [checkedAt, device, fullResults],
  );
  if (updatedCount === 0) {
    await transaction.execute(
      `INSERT INTO audits (${AUDIT_COLUMNS}, fullResults) VALUES (?, ?, ?, ?, ?, ?)`,
      [
        id,
        checkedAt,
        checkedAt,
        device,
        serializeSummaries(results),
        fullResults,
      ],
    );
  }
};

/** Lists audits from the newest to the oldest. */
export const getRecentAudits = async (database, limit) => {
  const rows = await database.query(
    `SELECT ${AUDIT_COLUMNS} FROM audits ORDER BY sequence DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseAuditRow);
};

export const getLatestAudit = async database => {
  const [audit] = await getRecentAudits(database, 1);
  return audit ?? null;
};

export const getAudit = async (database, id) => {
  const [row] = await database.query(
    `SELECT ${AUDIT_COLUMNS} FROM audits WHERE id = ?`,
    [id],
  );
  return row ? parseAuditRow(row) : null;
};

/** One complete `AuditResult`, or null. Without `auditId`, it is the latest audit's. */
export const getAuditResult = async (database, {auditId = null, checkId}) => {
  const [row] = await database.query(
    `SELECT json_extract(fullResults, ?) AS result FROM audits
     WHERE id = COALESCE(?, (SELECT id FROM audits ORDER BY sequence DESC LIMIT 1))`,
    [`$.${checkId}`, auditId],
  );
  return row?.result ? JSON.parse(row.result) : null;
};

export const deleteAudit = (database, id) =>
  database.execute('DELETE FROM audits WHERE id = ?', [id]);

export const deleteAllAudits = database =>
  database.execute('DELETE FROM audits');

export const deleteAuditsBefore = (database, cutoffTime) =>
  database.execute('DELETE FROM audits WHERE checkedAt < ?', [cutoffTime]);
