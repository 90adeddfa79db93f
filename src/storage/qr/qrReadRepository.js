export const parseQrReadRow = row => ({
  ...row,
  summary: JSON.parse(row.summary),
  warnings: JSON.parse(row.warnings),
  isRedacted: row.isRedacted === 1,
  raw: JSON.parse(row.raw),
});

export const insertQrRead = (database, read) =>
  database.execute(
    `INSERT INTO qrReads (id, readAt, summary, parsedType, host, warnings, isRedacted, raw)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      read.id,
      read.readAt,
      JSON.stringify(read.summary),
      read.parsedType,
      read.host,
      JSON.stringify(read.warnings),
      Number(read.isRedacted),
      JSON.stringify(read.raw),
    ],
  );

/** Lists reads from the newest to the oldest. */
export const getRecentQrReads = async (database, limit) => {
  const rows = await database.query(
    'SELECT * FROM qrReads ORDER BY readAt DESC, rowid DESC LIMIT ?',
    [limit],
  );
  return rows.map(parseQrReadRow);
};

/** The reads go with their scans. */
export const deleteAllQrReads = database =>
  database.execute(
    `DELETE FROM scans WHERE kind = 'qr' AND status != 'running'`,
  );
