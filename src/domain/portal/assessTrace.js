import {sortBySeverity} from '../findings/severity';
import {describeLinkWarnings} from '../links/linkWarnings';
import {CERTIFICATE_PROBLEMS} from './certificateProblems';
import {ABSENCE_REASONS, ENDING_REASONS, PAGE_REASONS} from './portalReasons';
import {
  findInvalidTlsHop,
  getFinalLink,
  isUnencrypted,
  mayBeRouterPage,
} from './portalTrace';

// Portals commonly use an IP address or their own port, and http has its own reason.
const OMITTED_LINK_WARNINGS = [
  'ip_address_host',
  'non_default_port',
  'not_https',
];

const selectReasons = (reasonsByCode, codes) =>
  codes.filter(Boolean).map(code => ({code, ...reasonsByCode[code]}));

const assessAbsence = ({systemState, ending}) => {
  const isUnexpected = ending !== 'no_answer' && systemState !== 'portal';
  const code = isUnexpected ? 'unexpected_answer' : systemState;
  return {
    verdict: code === 'validated' ? 'no_portal' : 'unknown',
    reasons: selectReasons(ABSENCE_REASONS, [code]),
  };
};

const listCertificateReasons = trace =>
  selectReasons(
    CERTIFICATE_PROBLEMS,
    findInvalidTlsHop(trace)?.tls.problems ?? [],
  ).map(reason => ({...reason, severity: 'high', icon: 'certificate-outline'}));

const listPageReasons = trace => {
  const {page} = trace;
  if (page === null) {
    return selectReasons(ENDING_REASONS, [trace.ending]);
  }
  const isHttp = getFinalLink(trace).scheme === 'http';
  return selectReasons(PAGE_REASONS, [
    isHttp && 'http_page',
    !isHttp && page.hasHttpForm && 'http_form',
    page.asksForCardNumber &&
      (isUnencrypted(trace) ? 'unencrypted_card_number' : 'card_number'),
    page.asksForPassword && 'password',
    !page.isComplete && 'partial_page',
  ]);
};

const listWarnings = trace =>
  sortBySeverity([
    ...listCertificateReasons(trace),
    ...listPageReasons(trace),
    ...describeLinkWarnings(getFinalLink(trace)).filter(
      ({code}) => !OMITTED_LINK_WARNINGS.includes(code),
    ),
    ...selectReasons(PAGE_REASONS, [mayBeRouterPage(trace) && 'router_page']),
  ]);

/**
 * @param {import('./portalTrace').Trace} trace
 * @returns {{verdict: string, reasons: object[]}} A key of `VERDICTS`, and the notices that explain it.
 */
export const assessTrace = trace => {
  if (trace.source === null) {
    return assessAbsence(trace);
  }
  const reasons = listWarnings(trace);
  const highestSeverity = reasons[0]?.severity;
  if (highestSeverity === 'high') {
    return {verdict: 'unsafe', reasons};
  }
  if (trace.page === null) {
    return {verdict: 'incomplete', reasons};
  }
  if (highestSeverity === 'medium') {
    return {verdict: 'caution', reasons};
  }
  const passReasons = selectReasons(PAGE_REASONS, ['valid_certificate']);
  return {verdict: 'encrypted', reasons: [...passReasons, ...reasons]};
};
