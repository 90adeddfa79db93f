import {v4 as createUuid} from 'uuid';

import {calculateGrade} from '../../domain/grade/calculateGrade';
import {describeGrade} from '../../domain/grade/describeGrade';
import {
  getOpenFindingSeverities,
  hasFindingResolvedByLeaving,
} from '../../storage/findings/findingRepository';
import * as gradeRepository from '../../storage/grade/gradeRepository';
import {createSharedRun} from '../concurrency/createSharedRun';
import {runGradeChecks} from './runGradeChecks';

/** Runs the one-tap grade and serves its history. */
export const createGradeServices = context => {
  const {database, clock, connection, onRecordsChanged, onProgress} = context;
  const sharedRun = createSharedRun(() => onProgress('grade', null));

  const storeGrade = async (outcomes, {networkId, link}, previousGrade) => {
    const grade = await database.runTransaction(async transaction => {
      const now = clock.now();
      const newGrade = {
        ...calculateGrade(await getOpenFindingSeverities(transaction)),
        id: createUuid(),
        at: now,
        checkedAt: now,
        cause: 'run',
        networkId,
        ssid: link?.ssid ?? null,
        completedChecks: outcomes
          .filter(outcome => outcome.status === 'done')
          .map(({checkId, summary}) => ({checkId, summary})),
        skippedChecks: outcomes.flatMap(outcome => outcome.skippedChecks),
      };
      // Each check revised the previous grade on the way. The result replaces those.
      if (previousGrade) {
        await gradeRepository.deleteRevisionsAfter(
          transaction,
          previousGrade.id,
        );
      }
      await gradeRepository.insertGrade(transaction, newGrade);
      return newGrade;
    });
    onRecordsChanged(['Grade']);
    return grade;
  };

  const executeRun = async signal => {
    // Read first: if the phone moves mid-run, the grade shows as another network's.
    const gradedConnection = await connection.getConnection();
    const previousGrade = await gradeRepository.getLatestGrade(database);
    const outcomes = await runGradeChecks(context, signal);
    const isCancelled =
      signal.aborted ||
      outcomes.some(outcome => outcome.status === 'cancelled');
    return isCancelled
      ? null
      : storeGrade(outcomes, gradedConnection, previousGrade);
  };

  /** Resolves with the new grade, or null if cancelled. A second call joins the first. */
  const runGrade = () => sharedRun.startOrJoinRun(executeRun);

  /** Resolves with the latest grade as it applies to the current network, or null. */
  const getCurrentGrade = async () => {
    const grade = await gradeRepository.getLatestGrade(database);
    if (grade === null) {
      return null;
    }
    const {networkId} = await connection.getConnection();
    const hasDroppedFindings = await hasFindingResolvedByLeaving(database, {
      networkId: grade.networkId,
      since: grade.checkedAt,
    });
    return describeGrade({...grade, hasDroppedFindings}, networkId);
  };

  const deleteGrade = async id => {
    await gradeRepository.deleteGrade(database, id);
    onRecordsChanged(['Grade']);
  };

  const deleteAllGrades = async () => {
    await gradeRepository.deleteAllGrades(database);
    onRecordsChanged(['Grade']);
  };

  const purgeRecordsBefore = async cutoffTime => {
    await gradeRepository.deleteGradesBefore(database, cutoffTime);
    onRecordsChanged(['Grade']);
  };

  return {
    grades: {
      runGrade,
      cancelGrade: sharedRun.cancelRun,
      getCurrentGrade,
      getRecentGrades: limit =>
        gradeRepository.getRecentGrades(database, limit),
      deleteGrade,
      deleteAllGrades,
      purgeRecordsBefore,
      stop: sharedRun.cancelRun,
    },
  };
};
