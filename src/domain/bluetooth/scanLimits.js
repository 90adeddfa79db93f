import {MINUTE_MS, SECOND_MS} from '../time/units';

export const MAX_DEVICE_COUNT = 5000;
export const MAX_SCAN_DURATION_MS = 5 * MINUTE_MS;
export const TYPICAL_DISCOVERY_MS = 12 * SECOND_MS;

// Android gives no results, and no error, to a sixth BLE scan within 30 s.
// The extra second covers the delay between this clock and the system's record.
export const MAX_STARTS_PER_WINDOW = 5;
const QUOTA_WINDOW_MS = 31 * SECOND_MS;

/** How long the next BLE scan must wait, given the earlier `startTimes` in order. */
export const getQuotaDelayMs = (startTimes, now) => {
  if (startTimes.length < MAX_STARTS_PER_WINDOW) {
    return 0;
  }
  const elapsedMs = Math.max(0, now - startTimes.at(-MAX_STARTS_PER_WINDOW));
  return Math.max(0, QUOTA_WINDOW_MS - elapsedMs);
};

/** False while a live scan waits for the quota. */
export const hasScanStarted = scan => scan.updatedAt >= scan.startedAt;
