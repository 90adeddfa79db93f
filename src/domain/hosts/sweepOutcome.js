import {
  buildSkippedOutcome,
  CANCELLED_OUTCOME,
  GRADE_CHECKS,
} from '../grade/gradeChecks';
import {formatCount} from '../text/numberFormat';
import {buildClippedObstacle, PROBLEM_OBSTACLES} from './sweepObstacles';

export const buildSkippedSweepOutcome = obstacle =>
  buildSkippedOutcome(GRADE_CHECKS.sweep.name, obstacle);

/** @returns {import('../grade/gradeChecks').CheckOutcome} */
export const buildSweepOutcome = ({range, hostCount, problem, isCancelled}) => {
  if (isCancelled) {
    return CANCELLED_OUTCOME;
  }
  if (problem !== null) {
    return buildSkippedSweepOutcome(PROBLEM_OBSTACLES[problem]);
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
