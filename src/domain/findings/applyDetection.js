import {FINDING_KINDS} from './findingKinds';
import {SEVERITY_PENALTIES} from './severity';

/**
 * @typedef {object} Detection One problem that a check observed.
 * @property {string} kind A key of `FINDING_KINDS`.
 * @property {string} subject Identifies what is affected. There is one finding per kind and subject.
 * @property {string} title For example "Lobby camera is risky".
 * @property {string} summary A few words for list rows, for example "Telnet is open".
 * @property {string} detail One or two sentences.
 * @property {{rows: {label: string, value: string, isMonospace?: boolean}[]}} evidence
 *   The detail screen and reports print `rows`. A feature may add its own fields.
 * @property {string[]} [evidenceKeys] A key that an ignored finding lacks reopens it.
 * @property {string} [severity] Overrides the kind's default.
 * @property {string} [sourceId] The scan or record that produced the detection.
 * @property {string} [networkId] The joined network that it concerns.
 */

const buildDetectedFields = (detection, detectedAt) => {
  const severity = detection.severity ?? FINDING_KINDS[detection.kind].severity;
  return {
    kind: detection.kind,
    subject: detection.subject,
    severity,
    penalty: SEVERITY_PENALTIES[severity],
    title: detection.title,
    summary: detection.summary,
    detail: detection.detail,
    evidence: detection.evidence,
    evidenceKeys: detection.evidenceKeys ?? [],
    sourceId: detection.sourceId ?? null,
    networkId: detection.networkId ?? null,
    articleId: detection.kind,
    lastSeenAt: detectedAt,
  };
};

const buildOpenStatus = openedAt => ({
  status: 'open',
  resolutionReason: null,
  statusChangedAt: openedAt,
});

export const createFinding = (id, detection, detectedAt) => ({
  id,
  createdAt: detectedAt,
  ...buildDetectedFields(detection, detectedAt),
  ...buildOpenStatus(detectedAt),
});

/**
 * Merges a repeated `detection` into its stored finding.
 * @returns {{finding: object, change: 'updated' | 'reopened' | 'ignored'}}
 */
export const applyDetection = (storedFinding, detection, detectedAt) => {
  const finding = {
    ...storedFinding,
    ...buildDetectedFields(detection, detectedAt),
  };
  if (storedFinding.status === 'open') {
    return {finding, change: 'updated'};
  }

  const storedKeys = new Set(storedFinding.evidenceKeys);
  const hasNewEvidence = finding.evidenceKeys.some(key => !storedKeys.has(key));
  if (storedFinding.status === 'ignored' && !hasNewEvidence) {
    return {
      finding: {...finding, evidenceKeys: storedFinding.evidenceKeys},
      change: 'ignored',
    };
  }
  return {
    finding: {...finding, ...buildOpenStatus(detectedAt)},
    change: 'reopened',
  };
};
