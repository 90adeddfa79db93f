import {SECOND_MS} from '../time/units';

const MIN_RSSI = -90;
const MAX_RSSI = -30;
// A stationary phone's readings vary by about this much.
const NOISE_DB = 3;
// Two scans in a row have missed the access point.
const MAX_READING_AGE_MS = 75 * SECOND_MS;

const PROXIMITY_LABELS = [
  {minRssi: -45, label: 'Very close'},
  {minRssi: -58, label: 'Close'},
  {minRssi: -72, label: 'Some way off'},
  {minRssi: -Infinity, label: 'Far away'},
];

const getTrend = changeDb => {
  if (Math.abs(changeDb) <= NOISE_DB) {
    return 'steady';
  }
  return changeDb > 0 ? 'stronger' : 'weaker';
};

/**
 * Summarizes `readings`, a non-empty list of `{seenAt, rssi}`, oldest first.
 * `trend` is "first", "stronger", "weaker", "steady" or "stale", and `fraction`
 * is the meter's level from 0 to 1.
 */
export const summarizeSignal = (readings, now) => {
  const {rssi, seenAt} = readings.at(-1);
  const changeDb = readings.length > 1 ? rssi - readings.at(-2).rssi : null;
  const freshTrend = changeDb === null ? 'first' : getTrend(changeDb);
  const fraction = (rssi - MIN_RSSI) / (MAX_RSSI - MIN_RSSI);
  return {
    rssi,
    seenAt,
    trend: now - seenAt > MAX_READING_AGE_MS ? 'stale' : freshTrend,
    fraction: Math.min(1, Math.max(0, fraction)),
    proximity: PROXIMITY_LABELS.find(({minRssi}) => rssi >= minRssi).label,
  };
};
