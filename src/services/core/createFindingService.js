import {v4 as createUuid} from 'uuid';

import {
  applyDetection,
  createFinding,
} from '../../domain/findings/applyDetection';
import * as findingRepository from '../../storage/findings/findingRepository';
import {reviseGrade} from './reviseGrade';

const storeDetection = async (transaction, detection, now) => {
  const storedFinding = await findingRepository.getFindingBySubject(
    transaction,
    detection,
  );
  const result = storedFinding
    ? applyDetection(storedFinding, detection, now)
    : {finding: createFinding(createUuid(), detection, now), change: 'created'};
  await findingRepository.saveFinding(transaction, result.finding);
  return result;
};

/** The only writer of findings. Each change revises the grade in the same transaction. */
export const createFindingService = ({database, clock, onRecordsChanged}) => {
  const changeFindings = async operation => {
    const result = await database.runTransaction(async transaction => {
      const now = clock.now();
      const operationResult = await operation(transaction, now);
      await reviseGrade(transaction, now);
      return operationResult;
    });
    onRecordsChanged(['Finding', 'Grade']);
    return result;
  };

  /**
   * Stores the outcome of a check.
   * @param {object} outcome
   * @param {import('../../domain/findings/applyDetection').Detection[]} [outcome.detected]
   * @param {{kind: string, subject: string}[]} [outcome.passed] What a completed
   *   check found to be in order. Their open findings are resolved.
   * @returns {Promise<{finding: object, change: 'created' | 'updated' | 'reopened' | 'ignored'}[]>}
   *   One entry per element of `detected`.
   */
  const recordFindings = ({detected = [], passed = []}) =>
    changeFindings(async (transaction, now) => {
      await findingRepository.resolveFindingsBySubject(
        transaction,
        passed,
        now,
      );
      const results = [];
      for (const detection of detected) {
        results.push(await storeDetection(transaction, detection, now));
      }
      return results;
    });

  /** Applies the user's choice of "open", "resolved" or "ignored". */
  const setFindingStatus = ({id, status}) =>
    changeFindings((transaction, now) =>
      findingRepository.updateFindingStatus(transaction, {
        id,
        status,
        resolutionReason: status === 'resolved' ? 'user' : null,
        changedAt: now,
      }),
    );

  /** Resolves Wi-Fi, host and portal findings of networks outside `retainedNetworkIds`. */
  const resolveFindingsOfOtherNetworks = retainedNetworkIds =>
    changeFindings((transaction, now) =>
      findingRepository.resolveFindingsOfOtherNetworks(
        transaction,
        retainedNetworkIds,
        now,
      ),
    );

  const deleteFinding = id =>
    changeFindings(transaction =>
      findingRepository.deleteFinding(transaction, id),
    );

  return {
    recordFindings,
    setFindingStatus,
    resolveFindingsOfOtherNetworks,
    deleteFinding,
    getFinding: id => findingRepository.getFinding(database, id),
    getFindingBySubject: key =>
      findingRepository.getFindingBySubject(database, key),
    getFindingSummaries: filter =>
      findingRepository.getFindingSummaries(database, filter),
    countFindingsBySeverity: status =>
      findingRepository.countFindingsBySeverity(database, status),
  };
};
