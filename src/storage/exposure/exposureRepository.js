const SUMMARY_COLUMNS =
  'id, targetKind, targetLabel, found, breachCount, checkedAt';

const parseSummaryRow = row => ({...row, found: row.found === 1});

export const insertExposureResult = (database, result) =>
  database.execute(
    `INSERT INTO exposureResults (${SUMMARY_COLUMNS}, breaches)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      result.id,
      result.targetKind,
      result.targetLabel,
      Number(result.found),
      result.breachCount,
      result.checkedAt,
      JSON.stringify(result.breaches),
    ],
  );

export const getExposureResult = async (database, id) => {
  const [row] = await database.query(
    `SELECT ${SUMMARY_COLUMNS}, breaches FROM exposureResults WHERE id = ?`,
    [id],
  );
  return row
    ? {...parseSummaryRow(row), breaches: JSON.parse(row.breaches)}
    : null;
};

/** Resolves with the newest results, without their `breaches`. */
export const getRecentExposureResults = async (database, limit) => {
  const rows = await database.query(
    `SELECT ${SUMMARY_COLUMNS} FROM exposureResults
     ORDER BY checkedAt DESC, sequence DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseSummaryRow);
};

/** Each result is deleted with its scan. */
export const deleteAllExposureResults = database =>
  database.execute(
    `DELETE FROM scans WHERE kind = 'exposure' AND id IN (SELECT id FROM exposureResults)`,
  );
