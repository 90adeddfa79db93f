import {buildAndroidFacts} from '../../../dev/fakes/audit/samplePhones';
import {SCENARIOS} from '../../../dev/scenarios';
import {evaluateAudit} from '../../../src/domain/audit/evaluateAudit';

// 8 January 2027, local time.
const NOW = new Date(2027, 0, 8, 9, 41).getTime();

/** The result of `checkId` for the sample phone after `factChanges`, or undefined. */
export const evaluateRow = (
  checkId,
  factChanges,
  {os = 'android', readErrors = {}} = {},
) => {
  const facts = {
    ...buildAndroidFacts(NOW),
    hardware: SCENARIOS.home.hardware,
    ...factChanges,
  };
  const {results} = evaluateAudit({os, facts, readErrors, now: NOW});
  return results.find(result => result.checkId === checkId);
};
