export const WIFI_SCHEMA = [
  `CREATE TABLE joinedNetworks (
    id TEXT PRIMARY KEY,
    ssid TEXT,
    lastLinkId TEXT,
    mergedIntoId TEXT,
    firstSeenAt INTEGER NOT NULL,
    lastSeenAt INTEGER NOT NULL
  )`,
  'CREATE INDEX joinedNetworksByLink ON joinedNetworks (lastLinkId)',
  'CREATE INDEX joinedNetworksByTime ON joinedNetworks (lastSeenAt)',

  `CREATE TABLE joinedNetworkBssids (
    bssid TEXT PRIMARY KEY,
    networkId TEXT NOT NULL REFERENCES joinedNetworks (id) ON DELETE CASCADE
  ) WITHOUT ROWID`,
  'CREATE INDEX joinedNetworkBssidsByNetwork ON joinedNetworkBssids (networkId)',

  // The integer key keeps each of the millions of sightings small.
  `CREATE TABLE wifiSurveys (
    surveyKey INTEGER PRIMARY KEY,
    scanId TEXT NOT NULL UNIQUE REFERENCES scans (id) ON DELETE CASCADE,
    networkId TEXT,
    connectedBssid TEXT,
    scannedAt INTEGER NOT NULL,
    elapsedRealtimeMs INTEGER NOT NULL,
    accessPointCount INTEGER NOT NULL
  )`,
  'CREATE INDEX wifiSurveysByTime ON wifiSurveys (scannedAt)',
  'CREATE INDEX wifiSurveysByNetwork ON wifiSurveys (networkId, scannedAt)',

  // What an access point broadcasts is stored once and shared by its sightings.
  // UNIQUE treats nulls as distinct, so '' stands for a missing text.
  // lastSurveyKey is an upper bound for searches; that survey may be deleted.
  `CREATE TABLE wifiBeacons (
    beaconKey INTEGER PRIMARY KEY,
    bssid TEXT NOT NULL,
    ssid TEXT NOT NULL,
    frequencyMhz INTEGER NOT NULL,
    capabilities TEXT NOT NULL,
    sightingCount INTEGER NOT NULL,
    lastSurveyKey INTEGER NOT NULL,
    UNIQUE (bssid, frequencyMhz, ssid, capabilities)
  )`,

  // Reads start from a range of surveys. An index on beaconKey would nearly
  // double the file and make each scan write one page per access point.
  `CREATE TABLE wifiSightings (
    surveyKey INTEGER NOT NULL REFERENCES wifiSurveys (surveyKey) ON DELETE CASCADE,
    beaconKey INTEGER NOT NULL,
    rssi INTEGER NOT NULL,
    ageMs INTEGER NOT NULL,
    isNew INTEGER NOT NULL,
    PRIMARY KEY (surveyKey, beaconKey)
  ) WITHOUT ROWID`,

  `CREATE TRIGGER deleteUnreferencedBeacons BEFORE DELETE ON wifiSurveys
  BEGIN
    UPDATE wifiBeacons SET sightingCount = sightingCount - 1
    WHERE beaconKey IN (SELECT beaconKey FROM wifiSightings WHERE surveyKey = OLD.surveyKey);
    DELETE FROM wifiBeacons
    WHERE sightingCount = 0
      AND beaconKey IN (SELECT beaconKey FROM wifiSightings WHERE surveyKey = OLD.surveyKey);
  END`,
];
