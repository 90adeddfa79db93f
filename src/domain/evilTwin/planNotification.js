import {DAY_MS} from '../time/units';

const MIN_SOUND_INTERVAL_MS = DAY_MS;

/**
 * Compares an incident with the `receipt` of its network's last notification, so
 * that one which process death or a failure prevented is posted after the next scan.
 * @param {import('./updateIncident').Incident} incident
 * @param {{updateId: string, escalationId: string, soundedAt: number} | undefined} receipt
 * @param {number} now
 * @returns {?{isAudible: boolean, receipt: object}} Null if nothing is due.
 */
export const planNotification = ({updateId, escalationId}, receipt, now) => {
  if (updateId === receipt?.updateId) {
    return null;
  }
  // The absolute value keeps a clock that was set back from muting the alarm.
  const isAudible =
    escalationId !== receipt?.escalationId ||
    Math.abs(now - receipt.soundedAt) >= MIN_SOUND_INTERVAL_MS;
  const soundedAt = isAudible ? now : receipt.soundedAt;
  return {isAudible, receipt: {updateId, escalationId, soundedAt}};
};
