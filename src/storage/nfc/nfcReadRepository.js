const parseSummaryRow = row => ({...row, summary: JSON.parse(row.summary)});

export const parseNfcReadRow = row => ({
  ...parseSummaryRow(row),
  isWritable: row.isWritable === null ? null : row.isWritable === 1,
  warnings: JSON.parse(row.warnings),
  isRedacted: row.isRedacted === 1,
  records: JSON.parse(row.records),
});

export const insertNfcRead = (database, read) =>
  database.execute(
    `INSERT INTO nfcReads (id, readAt, summary, uid, tagType, capacityBytes, isWritable,
       status, warnings, isRedacted, records, rawHex)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      read.id,
      read.readAt,
      JSON.stringify(read.summary),
      read.uid,
      read.tagType,
      read.capacityBytes,
      read.isWritable === null ? null : Number(read.isWritable),
      read.status,
      JSON.stringify(read.warnings),
      Number(read.isRedacted),
      JSON.stringify(read.records),
      read.rawHex,
    ],
  );

/** Lists `{id, readAt, summary}` from the newest read to the oldest. */
export const getRecentNfcReads = async (database, limit) => {
  const rows = await database.query(
    'SELECT id, readAt, summary FROM nfcReads ORDER BY readAt DESC, rowid DESC LIMIT ?',
    [limit],
  );
  return rows.map(parseSummaryRow);
};

export const getNfcRead = async (database, id) => {
  const [row] = await database.query('SELECT * FROM nfcReads WHERE id = ?', [
    id,
  ]);
  return row ? parseNfcReadRow(row) : null;
};

/** The reads go with their scans. */
export const deleteAllNfcReads = database =>
  database.execute(
    `DELETE FROM scans WHERE kind = 'nfc' AND status != 'running'`,
  );
