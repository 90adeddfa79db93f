import {formatCount} from '../text/numberFormat';
import {
  explainResult,
  formatBreachDate,
  getExposureVerdict,
} from './exposureLabels';
import {EXPOSURE_TARGETS} from './exposureTargets';

// 8 bits tell a person's few addresses apart, and are too few to identify one.
const EMAIL_TAG_LENGTH = 2;
const MAX_EVIDENCE_BREACH_COUNT = 20;

const buildBreachRows = breaches => {
  const rows = breaches
    .slice(0, MAX_EVIDENCE_BREACH_COUNT)
    .map(({name, date}) => ({label: name, value: formatBreachDate(date)}));
  const omittedCount = breaches.length - rows.length;
  const omittedRow = {
    label: 'Older',
    value: formatCount(omittedCount, 'more breach', 'more breaches'),
  };
  return omittedCount > 0 ? [...rows, omittedRow] : rows;
};

/** `emailDigest` is the address's SHA-1. Its start separates addresses that share a mask. */
export const buildEmailDetection = (result, emailDigest) => ({
  kind: EXPOSURE_TARGETS.email.findingKind,
  subject: `${result.targetLabel}#${emailDigest.slice(0, EMAIL_TAG_LENGTH)}`,
  title: `${result.targetLabel} has leaked`,
  summary: getExposureVerdict(result).headline,
  detail: explainResult(result),
  evidence: {rows: buildBreachRows(result.breaches)},
  evidenceKeys: result.breaches.map(({name, date}) => `${date} ${name}`),
  sourceId: result.id,
});

/**
 * All passwords share one finding: any stored value that tells them apart, the
 * occurrence count included, would help to guess them. Each match is therefore
 * new evidence, and reopens an ignored finding.
 */
export const buildPasswordDetection = result => ({
  kind: EXPOSURE_TARGETS.password.findingKind,
  subject: 'password',
  title: 'A password has leaked',
  summary: getExposureVerdict(result).headline,
  detail: explainResult(result),
  evidence: {rows: [{label: 'Which password', value: 'Never saved'}]},
  evidenceKeys: [result.id],
  sourceId: result.id,
});
