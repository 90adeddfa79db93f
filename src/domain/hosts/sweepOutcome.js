import {GRADE_CHECKS} from '../grade/gradeChecks';
import {buildSkippedOutcome, CANCELLED_OUTCOME} from '../system/checkOutcome';
import {formatCount} from '../text/numberFormat';
import {buildClippedObstacle, PROBLEM_OBSTACLES} from './sweepObstacles';

export const buildSkippedSweepOutcome = obstacle =>
  buildSkippedOutcome(GRADE_CHECKS.sweep.name, obstacle);

/** @returns {import('../system/checkOutcome').CheckOutcome} */
export const buildSweepOutcome = ({range, hostCount, problem, isCancelled}) => {
  if (isCancelled) {
    return CANCELLED_OUTCOME;
  }
  // A router with no other client looks the same as client isolation. That sweep
  // counts as done, so that it sets a baseline and the first client is new.
  const isRouterOnly = problem === 'client_isolation';
  if (problem !== null && !isRouterOnly) {
    return buildSkippedSweepOutcome(PROBLEM_OBSTACLES[problem]);
  }
  return {
    status: 'done',
    summary: `${formatCount(hostCount, 'device')} on ${range.sweepCidr}`,
    skippedChecks: [
      isRouterOnly && {
        name: 'Hidden devices, if any',
        obstacle: PROBLEM_OBSTACLES[problem],
      },
      range.isClipped && {
        name: 'The rest of this network',
        obstacle: buildClippedObstacle(range.sweepCidr),
      },
    ].filter(Boolean),
  };
};
