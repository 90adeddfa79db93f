import {v4 as createUuid} from 'uuid';

import {
  AUDIT_SUBJECT,
  buildAuditFindings,
} from '../../domain/audit/auditFindings';
import {buildAuditOutcome} from '../../domain/audit/buildAuditOutcome';
import {evaluateAudit} from '../../domain/audit/evaluateAudit';
import {CANCELLED_OUTCOME} from '../../domain/system/checkOutcome';
import * as auditRepository from '../../storage/audit/auditRepository';
import {waitForAbort} from '../concurrency/waitForAbort';
import {readAuditFacts} from './readAuditFacts';

/** Audits this phone's settings and apps, and serves the stored audits. */
export const createAuditServices = ({
  platform,
  database,
  clock,
  scans,
  findings,
  onRecordsChanged,
}) => {
  const changeAudits = async operation => {
    await database.runTransaction(operation);
    onRecordsChanged(['Audit']);
  };

  const auditDevice = async ({scanId, signal}) => {
    // The native read cannot be interrupted, so an abort discards its result.
    const reading = await Promise.race([
      readAuditFacts(platform),
      waitForAbort(signal),
    ]);
    if (signal.aborted) {
      return CANCELLED_OUTCOME;
    }
    const now = clock.now();
    const {device, results} = evaluateAudit({...reading, os: platform.os, now});
    await findings.recordFindings(buildAuditFindings(results, scanId));
    const audit = {id: createUuid(), checkedAt: now, device, results};
    await changeAudits(transaction =>
      auditRepository.saveAudit(transaction, audit),
    );
    return buildAuditOutcome(results);
  };

  /** @returns {Promise<import('../../domain/system/checkOutcome').CheckOutcome>} */
  const runAudit = ({signal} = {}) =>
    scans.runScan({kind: 'audit', signal}, auditDevice);

  return {
    audit: {
      runAudit,
      getLatestAudit: () => auditRepository.getLatestAudit(database),
      getAudit: id => auditRepository.getAudit(database, id),
      getRecentAudits: limit =>
        auditRepository.getRecentAudits(database, limit),
      getAuditResult: key => auditRepository.getAuditResult(database, key),
      getAuditFinding: checkId =>
        findings.getFindingBySubject({kind: checkId, subject: AUDIT_SUBJECT}),
      openAppSettings: packageName =>
        platform.deviceAudit.openAppSettings(packageName),
      deleteAudit: id =>
        changeAudits(transaction =>
          auditRepository.deleteAudit(transaction, id),
        ),
      deleteAllAudits: () => changeAudits(auditRepository.deleteAllAudits),
      purgeRecordsBefore: cutoffTime =>
        changeAudits(transaction =>
          auditRepository.deleteAuditsBefore(transaction, cutoffTime),
        ),
    },
  };
};
