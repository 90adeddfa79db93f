export const EXPOSURE_SCHEMA = [
  // id is the scan's. targetLabel is a masked address or "password".
  // breaches is a JSON list of {name, date, dataClasses}.
  `CREATE TABLE exposureResults (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE REFERENCES scans (id) ON DELETE CASCADE,
    targetKind TEXT NOT NULL,
    targetLabel TEXT NOT NULL,
    found INTEGER NOT NULL,
    breachCount INTEGER NOT NULL,
    checkedAt INTEGER NOT NULL,
    breaches TEXT NOT NULL
  )`,
  'CREATE INDEX exposureResultsByTime ON exposureResults (checkedAt)',
];
