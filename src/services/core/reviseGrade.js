import {v4 as createUuid} from 'uuid';

import {calculateGrade} from '../../domain/grade/calculateGrade';
import {getOpenFindingSeverities} from '../../storage/findings/findingRepository';
import {
  getGradeFindingIds,
  getLatestGrade,
  insertGrade,
} from '../../storage/grade/gradeRepository';

/** Stores a new grade if one exists and no longer matches the open findings. */
export const reviseGrade = async (transaction, now) => {
  const latestGrade = await getLatestGrade(transaction);
  if (latestGrade === null) {
    return;
  }
  const grade = calculateGrade(await getOpenFindingSeverities(transaction));
  const gradedFindingIds = await getGradeFindingIds(
    transaction,
    latestGrade.id,
  );
  const isUnchanged =
    grade.score === latestGrade.score &&
    grade.findingIds.join() === gradedFindingIds.join();
  if (!isUnchanged) {
    await insertGrade(transaction, {
      ...latestGrade,
      ...grade,
      id: createUuid(),
      at: now,
      cause: 'findings_changed',
    });
  }
};
