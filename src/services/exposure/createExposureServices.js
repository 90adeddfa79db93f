import {deleteScan} from '../../storage/core/scanRepository';
import {
  deleteAllExposureResults,
  getExposureResult,
  getRecentExposureResults,
} from '../../storage/exposure/exposureRepository';
import {createTaskGroup} from '../concurrency/createTaskGroup';
import {createExposureChecks} from './createExposureChecks';

/** Checks e-mail addresses and passwords against a breach source, and serves the masked history. */
export const createExposureServices = context => {
  const {database, onRecordsChanged} = context;
  const checks = createExposureChecks(context);
  const tasks = createTaskGroup();

  const runCheck = async (check, input) =>
    (await tasks.runTask(signal => check(input, signal))) ?? {
      status: 'cancelled',
    };

  const deleteResult = async id => {
    await deleteScan(database, id);
    onRecordsChanged(['ExposureResult']);
  };

  const deleteAllResults = async () => {
    await deleteAllExposureResults(database);
    onRecordsChanged(['ExposureResult']);
  };

  return {
    exposure: {
      checkEmail: input => runCheck(checks.checkEmail, input),
      checkPassword: password => runCheck(checks.checkPassword, password),
      cancelChecks: tasks.abortTasks,
      getResult: id => getExposureResult(database, id),
      getRecentResults: limit => getRecentExposureResults(database, limit),
      deleteResult,
      deleteAllResults,
      // The results were deleted with their scans.
      purgeRecordsBefore: () => onRecordsChanged(['ExposureResult']),
      start: tasks.start,
      stop: tasks.stop,
    },
  };
};
