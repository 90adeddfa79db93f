/**
 * @typedef {object} CheckOutcome What the audit, Wi-Fi check and sweep resolve with.
 * @property {'done' | 'skipped' | 'cancelled'} status
 * @property {?string} summary What was checked, in the user's words. Null unless done.
 * @property {{name: string, obstacle: import('./obstacles').Obstacle}[]} skippedChecks
 *   Every part that did not run. A check that is done may still have some.
 */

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
