export const HOST_SCHEMA = [
  // Neither references a scan, so retention and deleting a sweep leave them.
  `CREATE TABLE sweepConsents (
    networkId TEXT PRIMARY KEY,
    grantedAt INTEGER NOT NULL
  )`,
  `CREATE TABLE sweepBaselines (
    networkId TEXT PRIMARY KEY,
    createdAt INTEGER NOT NULL
  )`,

  // `profile` is the Host as its last scan stored it, in JSON. The columns
  // `networkId`, `known`, `label` and `notes` override its fields.
  `CREATE TABLE hosts (
    id TEXT PRIMARY KEY,
    networkId TEXT NOT NULL,
    ip TEXT NOT NULL,
    lastSeen INTEGER NOT NULL,
    known INTEGER NOT NULL DEFAULT 0,
    label TEXT,
    notes TEXT,
    profile TEXT NOT NULL
  )`,
  'CREATE INDEX hostsByAddress ON hosts (networkId, ip, lastSeen)',

  `CREATE TABLE sweeps (
    sequence INTEGER PRIMARY KEY,
    scanId TEXT NOT NULL UNIQUE REFERENCES scans (id) ON DELETE CASCADE,
    networkId TEXT NOT NULL,
    ssid TEXT,
    cidr TEXT NOT NULL,
    isClipped INTEGER NOT NULL,
    gateway TEXT,
    dnsServers TEXT NOT NULL,
    hostCount INTEGER NOT NULL DEFAULT 0,
    problem TEXT,
    isComplete INTEGER NOT NULL DEFAULT 0,
    isBaseline INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX sweepsByNetwork ON sweeps (networkId, sequence)',

  // What the running sweep has observed, until its hosts are stored.
  `CREATE TABLE sweepSnapshots (
    networkId TEXT PRIMARY KEY,
    scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    seenAt INTEGER NOT NULL,
    observedHosts TEXT NOT NULL
  )`,

  // `state` is a JSON object of the Host fields that differ from scan to scan.
  `CREATE TABLE hostSightings (
    scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    hostId TEXT NOT NULL REFERENCES hosts (id) ON DELETE CASCADE,
    seenAt INTEGER NOT NULL,
    state TEXT NOT NULL,
    PRIMARY KEY (scanId, hostId)
  ) WITHOUT ROWID`,
  'CREATE INDEX hostSightingsByHost ON hostSightings (hostId, seenAt)',

  `CREATE TABLE hostDifferences (
    scanId TEXT NOT NULL REFERENCES scans (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    hostId TEXT NOT NULL REFERENCES hosts (id) ON DELETE CASCADE,
    details TEXT NOT NULL,
    PRIMARY KEY (scanId, type, hostId)
  ) WITHOUT ROWID`,
  'CREATE INDEX hostDifferencesByHost ON hostDifferences (hostId)',
];
