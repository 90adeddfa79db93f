import {MINUTE_MS, SECOND_MS} from '../time/units';
import {getChannelInfo} from './getChannelInfo';
import {parseCapabilities} from './parseCapabilities';

// Android's throttling window: within it, a newer scan may be unobtainable.
export const MAX_RECENT_AGE_MS = 2 * MINUTE_MS;
const MAX_SCAN_DURATION_MS = 20 * SECOND_MS;

/**
 * @typedef {object} AccessPoint One row of a Wi-Fi scan.
 * @property {?string} ssid Null if hidden.
 * @property {string} bssid Normalized.
 * @property {number} rssi In dBm.
 * @property {number} frequencyMhz
 * @property {?string} band
 * @property {?number} channel
 * @property {?string} capabilities
 * @property {string} security The strongest mode of `profile`.
 * @property {import('./parseCapabilities').Profile} profile
 * @property {number} seenAt When the radio last received it, in epoch milliseconds.
 * @property {number} timestampMs The same moment, in milliseconds since boot.
 * @property {boolean} isNew False for a cached row that an earlier scan delivered.
 */

/** Adds the fields that follow from each sighting's frequency and capabilities. */
export const buildAccessPoints = sightings => {
  // Hundreds of rows share a few capabilities strings.
  const profiles = new Map(
    Array.from(
      new Set(sightings.map(sighting => sighting.capabilities)),
      capabilities => [capabilities, parseCapabilities(capabilities)],
    ),
  );
  return sightings.map(sighting => {
    const profile = profiles.get(sighting.capabilities);
    const {band, channel} = getChannelInfo(sighting.frequencyMhz);
    return {
      band,
      channel,
      profile,
      security: profile.strongestMode,
      ...sighting,
    };
  });
};

/** Unique within a scan, which may list one BSSID under several names or frequencies. */
export const getAccessPointKey = ({bssid, frequencyMhz, ssid}) =>
  `${bssid}/${frequencyMhz}/${ssid ?? ''}`;

/** Returns the row that describes `link`, or null. */
export const findConnectedAccessPoint = (accessPoints, link) => {
  const candidates = accessPoints.filter(
    ({bssid, ssid}) =>
      bssid === link?.bssid && (ssid === link.ssid || ssid === null),
  );
  const namedCandidates = candidates.filter(({ssid}) => ssid !== null);
  return (
    namedCandidates.find(row => row.frequencyMhz === link.frequencyMhz) ??
    namedCandidates[0] ??
    candidates[0] ??
    null
  );
};

/** The time of the newest row, or null if `accessPoints` is empty. */
export const getLatestSeenAt = accessPoints =>
  accessPoints.length > 0
    ? Math.max(...accessPoints.map(accessPoint => accessPoint.seenAt))
    : null;

export const isRecentRow = ({seenAt}, now) => now - seenAt <= MAX_RECENT_AGE_MS;

/** True for a row that the scan read at `scannedAt` only repeated from the OS's cache. */
export const isStaleRow = ({seenAt}, scannedAt) =>
  scannedAt - seenAt > MAX_SCAN_DURATION_MS;
