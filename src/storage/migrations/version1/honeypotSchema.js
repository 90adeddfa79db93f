export const HONEYPOT_SCHEMA = [
  `CREATE TABLE honeypotPorts (
    id TEXT PRIMARY KEY,
    port INTEGER NOT NULL UNIQUE,
    enabled INTEGER NOT NULL
  )`,

  // An event stores its port number, so it outlives its decoy. `preview` is hex.
  // `connectionCount` exceeds 1 where the listener merged a burst into one event.
  `CREATE TABLE honeypotEvents (
    id TEXT PRIMARY KEY,
    portId TEXT REFERENCES honeypotPorts (id) ON DELETE SET NULL,
    port INTEGER NOT NULL,
    networkId TEXT,
    remoteIp TEXT NOT NULL,
    remotePort INTEGER NOT NULL,
    at INTEGER NOT NULL,
    connectionCount INTEGER NOT NULL DEFAULT 1,
    preview TEXT NOT NULL DEFAULT ''
  )`,
  'CREATE INDEX honeypotEventsByTime ON honeypotEvents (at)',
  'CREATE INDEX honeypotEventsBySource ON honeypotEvents (networkId, remoteIp, at)',
];
