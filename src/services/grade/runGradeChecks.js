import {buildFailedOutcome} from '../../domain/grade/gradeChecks';
import {CANCELLED_OUTCOME} from '../../domain/system/checkOutcome';

/**
 * Runs the grade's three checks and resolves with their outcomes. The live topic
 * "grade" maps each check to `{status: 'waiting' | 'running'}` or its outcome.
 */
export const runGradeChecks = async (
  {audit, wifi, sweep, onProgress},
  signal,
) => {
  let progress = {
    audit: {status: 'waiting'},
    wifi: {status: 'waiting'},
    sweep: {status: 'waiting'},
  };

  const reportProgress = (checkId, checkState) => {
    progress = {...progress, [checkId]: checkState};
    onProgress('grade', progress);
  };

  const runCheck = async (checkId, operation) => {
    if (signal.aborted) {
      return {checkId, ...CANCELLED_OUTCOME};
    }
    reportProgress(checkId, {status: 'running'});
    // One failed check makes the grade partial; the others still count.
    const {status, summary, skippedChecks} = await operation({signal}).catch(
      () => buildFailedOutcome(checkId),
    );
    const outcome = {checkId, status, summary, skippedChecks};
    reportProgress(checkId, outcome);
    return outcome;
  };

  const auditCompletion = runCheck('audit', audit.runAudit);
  // A Wi-Fi scan takes the radio off its channel, so the sweep waits for it.
  const wifiOutcome = await runCheck('wifi', wifi.runWifiCheck);
  const sweepOutcome = await runCheck('sweep', sweep.runSweep);
  return [await auditCompletion, wifiOutcome, sweepOutcome];
};
