export const NFC_SCHEMA = [
  // records and rawHex can be large. They are last, so that the history reads without them.
  `CREATE TABLE nfcReads (
    id TEXT PRIMARY KEY REFERENCES scans(id) ON DELETE CASCADE,
    readAt INTEGER NOT NULL,
    summary TEXT NOT NULL,
    uid TEXT NOT NULL,
    tagType TEXT NOT NULL,
    capacityBytes INTEGER,
    isWritable INTEGER,
    status TEXT NOT NULL,
    warnings TEXT NOT NULL,
    isRedacted INTEGER NOT NULL,
    records TEXT NOT NULL,
    rawHex TEXT
  )`,
  'CREATE INDEX nfcReadsByTime ON nfcReads (readAt)',
];
