import {normalizeMacAddress} from '../network/macAddress';
import {MINUTE_MS} from '../time/units';
import {buildAccessPoints, getAccessPointKey} from './accessPoints';
import {normalizeSsid} from './normalizeSsid';

const MICROSECONDS_PER_MS = 1000;
// A cached row can be missing from one scan and return unchanged in the next.
const ABSENT_ROW_RETENTION_MS = 10 * MINUTE_MS;

/**
 * @typedef {object} ScanCursor Marks which rows have been processed.
 * @property {number} scannedAt
 * @property {number} elapsedRealtimeMs
 * @property {Map<string, number>} timestamps The latest `timestampMs` by access point key.
 */

export const INITIAL_SCAN_CURSOR = {
  scannedAt: 0,
  elapsedRealtimeMs: 0,
  timestamps: new Map(),
};

/** @returns {ScanCursor} The cursor after `scan`. */
export const buildScanCursor = (scan, previousTimestamps = new Map()) => {
  const {scannedAt, elapsedRealtimeMs, accessPoints} = scan;
  const cutoffMs = elapsedRealtimeMs - ABSENT_ROW_RETENTION_MS;
  const timestamps = new Map(
    [...previousTimestamps].filter(([, timestampMs]) => timestampMs > cutoffMs),
  );
  for (const accessPoint of accessPoints) {
    const key = getAccessPointKey(accessPoint);
    const previousMs = previousTimestamps.get(key) ?? -Infinity;
    timestamps.set(key, Math.max(accessPoint.timestampMs, previousMs));
  }
  return {scannedAt, elapsedRealtimeMs, timestamps};
};

// Timestamps restart at zero after a reboot.
const isSameBoot = (cursor, {elapsedRealtimeMs, bootTime}) =>
  elapsedRealtimeMs >= cursor.elapsedRealtimeMs && bootTime <= cursor.scannedAt;

const parseRow = (row, {bootTime, scannedAt}) => {
  const timestampMs = Math.floor(row.timestampUs / MICROSECONDS_PER_MS);
  return {
    ssid: normalizeSsid(row.ssid),
    bssid: normalizeMacAddress(row.bssid),
    capabilities: row.capabilities || null,
    frequencyMhz: row.frequencyMhz,
    rssi: row.rssi,
    timestampMs,
    seenAt: Math.min(bootTime + timestampMs, scannedAt),
  };
};

/**
 * Parses `platform.wifi.getScanResults()`, read at the epoch time `scannedAt`.
 * Only rows without a usable BSSID are dropped.
 * @param {ScanCursor} cursor Decides which rows are new.
 * @returns {{scan: {scannedAt: number, elapsedRealtimeMs: number, accessPoints: object[]}, nextCursor: ScanCursor}}
 */
export const parseScan = (results, scannedAt, cursor) => {
  const elapsedRealtimeMs = Math.floor(results.elapsedRealtimeMs);
  const bootTime = scannedAt - elapsedRealtimeMs;
  const timestamps = isSameBoot(cursor, {elapsedRealtimeMs, bootTime})
    ? cursor.timestamps
    : new Map();

  const sightings = results.rows
    .map(row => parseRow(row, {bootTime, scannedAt}))
    .filter(sighting => sighting.bssid !== null)
    .map(sighting => ({
      isNew:
        sighting.timestampMs >
        (timestamps.get(getAccessPointKey(sighting)) ?? -Infinity),
      ...sighting,
    }));
  const accessPoints = buildAccessPoints(sightings);
  const scan = {scannedAt, elapsedRealtimeMs, accessPoints};
  return {scan, nextCursor: buildScanCursor(scan, timestamps)};
};
