/**
 * @typedef {object} CheckOutcome What the audit, Wi-Fi check and sweep resolve with.
 * @property {'done' | 'skipped' | 'cancelled'} status
 * @property {?string} summary What was checked, in the user's words. Null unless done.
 * @property {{name: string, obstacle: import('../system/obstacles').Obstacle}[]} skippedChecks
 *   Every part that did not run. A check that is done may still have some.
 */

export const GRADE_CHECKS = {
  audit: {
    icon: 'cellphone-lock',
    name: 'This phone',
    description: 'Screen lock, updates, app permissions',
  },
  wifi: {
    icon: 'wifi-lock',
    name: 'Your Wi-Fi',
    description: 'Encryption and networks imitating it',
  },
  sweep: {
    icon: 'lan',
    name: 'Devices around you',
    description: 'Open ports and risky services',
  },
};

const CHECK_FAILED_OBSTACLE = {
  code: 'check_failed',
  icon: 'alert-circle-outline',
  title: 'The check didn’t finish',
  message: 'Something went wrong along the way. Run the grade again.',
  fix: null,
};

export const CANCELLED_OUTCOME = {
  status: 'cancelled',
  summary: null,
  skippedChecks: [],
};

/** The outcome of a check called `name` that `obstacle` prevented. */
export const buildSkippedOutcome = (name, obstacle) => ({
  status: 'skipped',
  summary: null,
  skippedChecks: [{name, obstacle}],
});

/** The outcome of the check `checkId` after it rejected. */
export const buildFailedOutcome = checkId =>
  buildSkippedOutcome(GRADE_CHECKS[checkId].name, CHECK_FAILED_OBSTACLE);
