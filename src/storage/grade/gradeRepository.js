// findingIds grows with the number of open findings, so it is read separately.
const GRADE_COLUMNS = `id, score, letter, at, checkedAt, cause, networkId, ssid,
  completedChecks, skippedChecks`;

export const parseGradeRow = row => ({
  ...row,
  completedChecks: JSON.parse(row.completedChecks),
  skippedChecks: JSON.parse(row.skippedChecks),
});

export const insertGrade = (database, grade) =>
  database.execute(
    `INSERT INTO grades (${GRADE_COLUMNS}, findingIds)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      grade.id,
      grade.score,
      grade.letter,
      grade.at,
      grade.checkedAt,
      grade.cause,
      grade.networkId,
      grade.ssid,
      JSON.stringify(grade.completedChecks),
      JSON.stringify(grade.skippedChecks),
      JSON.stringify(grade.findingIds),
    ],
  );

/** Lists grades by descending insertion order, which a clock change cannot alter. */
export const getRecentGrades = async (database, limit) => {
  const rows = await database.query(
    `SELECT ${GRADE_COLUMNS} FROM grades ORDER BY sequence DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseGradeRow);
};

export const getLatestGrade = async database => {
  const [grade] = await getRecentGrades(database, 1);
  return grade ?? null;
};

export const getGradeFindingIds = async (database, id) => {
  const [row] = await database.query(
    'SELECT findingIds FROM grades WHERE id = ?',
    [id],
  );
  return JSON.parse(row.findingIds);
};

export const deleteGrade = (database, id) =>
  database.execute('DELETE FROM grades WHERE id = ?', [id]);

/** Deletes the grades that changes in findings stored after the grade `id`. */
export const deleteRevisionsAfter = (database, id) =>
  database.execute(
    `DELETE FROM grades WHERE cause = 'findings_changed'
     AND sequence > (SELECT sequence FROM grades WHERE id = ?)`,
    [id],
  );

export const deleteAllGrades = database =>
  database.execute('DELETE FROM grades');

export const deleteGradesBefore = (database, cutoffTime) =>
  database.execute('DELETE FROM grades WHERE at < ?', [cutoffTime]);
