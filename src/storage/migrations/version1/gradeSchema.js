export const GRADE_SCHEMA = [
  `CREATE TABLE grades (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    score INTEGER NOT NULL,
    letter TEXT NOT NULL,
    at INTEGER NOT NULL,
    checkedAt INTEGER NOT NULL,
    cause TEXT NOT NULL,
    networkId TEXT,
    ssid TEXT,
    completedChecks TEXT NOT NULL,
    skippedChecks TEXT NOT NULL,
    findingIds TEXT NOT NULL
  )`,
  'CREATE INDEX gradesByTime ON grades (at)',
];
