import {describeError} from '../../domain/system/describeError';
import {SECOND_MS} from '../../domain/time/units';
import {createTaskGroup} from '../concurrency/createTaskGroup';
import {checkWifi} from './checkWifi';

// Android allows a foreground app four scans in two minutes.
const SCAN_INTERVAL_MS = 31 * SECOND_MS;

/**
 * Runs Wi-Fi checks and reports them in the live topic "wifiScan" as
 * `{isScanning, isThrottled?, resultObstacle?, errorMessage?}`.
 */
export const createCheckRunner = context => {
  const {clock, onProgress} = context;
  const checks = createTaskGroup({isStartRequired: false});
  let runningCount = 0;
  let lastRequestedAt = -Infinity;
  let lastResult = {};

  const reportProgress = () =>
    onProgress('wifiScan', {...lastResult, isScanning: runningCount > 0});

  const handleRequest = () => {
    lastRequestedAt = clock.now();
    reportProgress();
  };

  const runCheck = async signal => {
    runningCount += 1;
    try {
      const outcome = await checkWifi(context, {
        signal,
        onRequest: handleRequest,
      });
      const {isThrottled, resultObstacle} = outcome;
      lastResult = {isThrottled, resultObstacle};
      return outcome;
    } catch (error) {
      lastResult = {errorMessage: describeError(error)};
      throw error;
    } finally {
      runningCount -= 1;
      reportProgress();
    }
  };

  const runWifiCheck = ({signal} = {}) => checks.runTask(runCheck, signal);

  /** Runs a check unless one is under way or it would exhaust Android's quota. */
  const runWifiCheckIfDue = async () => {
    // The absolute value keeps scans going after the clock is set back.
    const isDue = Math.abs(clock.now() - lastRequestedAt) >= SCAN_INTERVAL_MS;
    if (isDue && runningCount === 0) {
      await runWifiCheck();
    }
  };

  /** Withdraws the last check's problem, for use once new rows have arrived. */
  const clearLastResult = () => {
    lastResult = {};
    reportProgress();
  };

  const cancelChecks = async () => {
    await checks.cancelTasks();
    lastRequestedAt = -Infinity;
    lastResult = {};
    onProgress('wifiScan', null);
  };

  return {runWifiCheck, runWifiCheckIfDue, clearLastResult, cancelChecks};
};
