export const PORTAL_SCHEMA = [
  // previewHtml is large. It is last, so that other columns read without it.
  `CREATE TABLE portalChecks (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE REFERENCES scans (id) ON DELETE CASCADE,
    networkId TEXT NOT NULL,
    ssid TEXT,
    checkedAt INTEGER NOT NULL,
    verdict TEXT NOT NULL,
    host TEXT,
    trace TEXT NOT NULL,
    previewHtml TEXT
  )`,
  'CREATE INDEX portalChecksByNetwork ON portalChecks (networkId)',
  'CREATE INDEX portalChecksByTime ON portalChecks (checkedAt)',
];
