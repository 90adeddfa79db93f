// An event stores its own wording, so it outlives its host or finding.
export const GUARDIAN_SCHEMA = [
  `CREATE TABLE guardianEvents (
    id TEXT PRIMARY KEY,
    at INTEGER NOT NULL,
    type TEXT NOT NULL,
    networkName TEXT NOT NULL,
    title TEXT NOT NULL,
    detail TEXT NOT NULL,
    hostId TEXT,
    findingId TEXT
  )`,
  'CREATE INDEX guardianEventsByTime ON guardianEvents (at)',
];
