const REPORT_COLUMNS = `id, createdAt, rangeFrom, rangeTo, sections, networkName,
  pageCount, fileName`;

const parseReportRow = row => ({...row, sections: JSON.parse(row.sections)});

export const insertReport = (database, report) =>
  database.execute(
    `INSERT INTO reports (${REPORT_COLUMNS}) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      report.id,
      report.createdAt,
      report.rangeFrom,
      report.rangeTo,
      JSON.stringify(report.sections),
      report.networkName,
      report.pageCount,
      report.fileName,
    ],
  );

export const getReport = async (database, id) => {
  const [row] = await database.query(
    `SELECT ${REPORT_COLUMNS} FROM reports WHERE id = ?`,
    [id],
  );
  return row ? parseReportRow(row) : null;
};

export const getRecentReports = async (database, limit) => {
  const rows = await database.query(
    `SELECT ${REPORT_COLUMNS} FROM reports ORDER BY sequence DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseReportRow);
};

export const getReportFileNames = async database => {
  const rows = await database.query('SELECT fileName FROM reports');
  return rows.map(row => row.fileName);
};

export const deleteReport = (database, id) =>
  database.execute('DELETE FROM reports WHERE id = ?', [id]);
