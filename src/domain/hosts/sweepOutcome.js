import {GRADE_CHECKS} from '../grade/gradeChecks';
import {formatCount} from '../text/numberFormat';
import {buildClippedObstacle, PROBLEM_OBSTACLES} from './sweepObstacles';

export const CANCELLED_OUTCOME = {
  status: 'cancelled',
  summary: null,
  skippedChecks: [],
};

export const buildSkippedOutcome = obstacle => ({
  status: 'skipped',
  summary: null,
  skippedChecks: [{name: GRADE_CHECKS.sweep.name, obstacle}],
});

/** @returns {import('../grade/gradeChecks').CheckOutcome} */
export const buildSweepOutcome = ({range, hostCount, problem, isCancelled}) => {
  if (isCancelled) {
    return CANCELLED_OUTCOME;
  }
  if (problem !== null) {
    return buildSkippedOutcome(PROBLEM_OBSTACLES[problem]);
  }
  const clippedCheck = {
    name: 'The rest of this network',
    obstacle: buildClippedObstacle(range.sweepCidr),
  };
  return {
    status: 'done',
    summary: `${formatCount(hostCount, 'device')} on ${range.sweepCidr}`,
    skippedChecks: range.isClipped ? [clippedCheck] : [],
  };
};
