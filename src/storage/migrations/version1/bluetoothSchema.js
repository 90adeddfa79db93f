export const BLUETOOTH_SCHEMA = [
  `CREATE TABLE bluetoothScans (
    id TEXT PRIMARY KEY REFERENCES scans (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    updatedAt INTEGER NOT NULL,
    deviceCount INTEGER NOT NULL
  )`,
  'CREATE INDEX bluetoothScansByTime ON bluetoothScans (updatedAt)',
  'CREATE INDEX bluetoothScansByType ON bluetoothScans (type, updatedAt)',
  // id gives the list order. details is last, so that a list reads without it.
  `CREATE TABLE bluetoothDevices (
    id INTEGER PRIMARY KEY,
    scanId TEXT NOT NULL REFERENCES bluetoothScans (id) ON DELETE CASCADE,
    address TEXT NOT NULL,
    name TEXT,
    type TEXT NOT NULL,
    rssi INTEGER,
    kind TEXT NOT NULL,
    maker TEXT,
    manufacturerHex TEXT,
    serviceUuids TEXT NOT NULL,
    txPower INTEGER,
    lastSeenAt INTEGER NOT NULL,
    details TEXT NOT NULL,
    UNIQUE (address, scanId)
  )`,
  'CREATE INDEX bluetoothDevicesByScan ON bluetoothDevices (scanId)',
];
