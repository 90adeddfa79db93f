export const QR_SCHEMA = [
  // raw is a JSON string, because the text of a code may contain NUL characters.
  `CREATE TABLE qrReads (
    id TEXT PRIMARY KEY REFERENCES scans(id) ON DELETE CASCADE,
    readAt INTEGER NOT NULL,
    summary TEXT NOT NULL,
    parsedType TEXT NOT NULL,
    host TEXT,
    warnings TEXT NOT NULL,
    isRedacted INTEGER NOT NULL,
    raw TEXT NOT NULL
  )`,
  'CREATE INDEX qrReadsByTime ON qrReads (readAt)',
];
