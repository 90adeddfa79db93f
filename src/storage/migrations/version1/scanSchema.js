export const SCAN_SCHEMA = [
  `CREATE TABLE scans (
    id TEXT PRIMARY KEY,
    kind TEXT NOT NULL,
    networkId TEXT,
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    status TEXT NOT NULL,
    error TEXT
  )`,
  'CREATE INDEX scansByKind ON scans (kind, startedAt)',
  'CREATE INDEX scansByTime ON scans (startedAt)',
  `CREATE INDEX runningScans ON scans (status) WHERE status = 'running'`,
];
