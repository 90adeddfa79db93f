// A session repeats few endpoints (an app and where it connects) many times.
// Search and the per-app totals read the endpoints, and never every flow.
// In a UNIQUE key NULL differs from NULL, so an unknown name is stored as ''.
export const TRAFFIC_SCHEMA = [
  `CREATE TABLE captureSessions (
    id TEXT PRIMARY KEY,
    state TEXT NOT NULL,
    startedAt INTEGER NOT NULL,
    lastActivityAt INTEGER NOT NULL,
    stoppedAt INTEGER,
    stopReason TEXT,
    isBaseline INTEGER NOT NULL,
    hasPrivateDns INTEGER NOT NULL DEFAULT 0,
    connectionCount INTEGER NOT NULL DEFAULT 0,
    flaggedCount INTEGER NOT NULL DEFAULT 0,
    droppedCount INTEGER NOT NULL DEFAULT 0
  )`,
  'CREATE INDEX captureSessionsByTime ON captureSessions (startedAt)',
  `CREATE TABLE trafficEndpoints (
    endpointKey INTEGER PRIMARY KEY,
    sessionId TEXT NOT NULL REFERENCES captureSessions (id) ON DELETE CASCADE,
    appLabel TEXT NOT NULL,
    destHost TEXT NOT NULL,
    destIp TEXT NOT NULL,
    destPort INTEGER NOT NULL,
    protocol TEXT NOT NULL,
    dnsQuery TEXT NOT NULL,
    destinationKey TEXT NOT NULL,
    searchText TEXT NOT NULL,
    connectionCount INTEGER NOT NULL,
    flaggedCount INTEGER NOT NULL,
    UNIQUE (sessionId, appLabel, destHost, destIp, destPort, protocol, dnsQuery)
  )`,
  // It covers search and the totals, which then need no table lookup.
  `CREATE INDEX trafficEndpointsByApp ON trafficEndpoints
    (sessionId, appLabel, destinationKey, connectionCount, flaggedCount, searchText)`,
  `CREATE TABLE trafficFlows (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    sessionId TEXT NOT NULL,
    endpointKey INTEGER NOT NULL REFERENCES trafficEndpoints ON DELETE CASCADE,
    flowId INTEGER NOT NULL,
    at INTEGER NOT NULL,
    hostSource TEXT NOT NULL,
    flagReason TEXT
  )`,
  'CREATE INDEX trafficFlowsByTime ON trafficFlows (sessionId, at)',
  'CREATE INDEX trafficFlowsByEndpoint ON trafficFlows (endpointKey, at)',
  `CREATE INDEX flaggedTrafficFlowsByTime ON trafficFlows (sessionId, at)
    WHERE flagReason IS NOT NULL`,
  `CREATE INDEX flaggedTrafficFlowsByEndpoint ON trafficFlows (endpointKey, at)
    WHERE flagReason IS NOT NULL`,
  `CREATE VIEW connections AS
    SELECT id, trafficFlows.sessionId, at, NULLIF(appLabel, '') AS appLabel,
      NULLIF(destHost, '') AS destHost, destIp, destPort, protocol, hostSource,
      NULLIF(dnsQuery, '') AS dnsQuery, destinationKey,
      flagReason IS NOT NULL AS flagged, flagReason
    FROM trafficFlows CROSS JOIN trafficEndpoints USING (endpointKey)`,
  // The baseline outlives its sessions, so the ids are not foreign keys.
  `CREATE TABLE knownDestinations (
    destinationKey TEXT PRIMARY KEY,
    firstSeenAt INTEGER NOT NULL,
    firstSessionId TEXT NOT NULL,
    lastSessionId TEXT NOT NULL
  ) WITHOUT ROWID`,
];
