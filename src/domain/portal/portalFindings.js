import {checkLink} from '../links/checkLink';
import {formatHost} from '../links/describeLink';
import {getNetworkName} from '../network/networkNames';
import {formatFullDate} from '../time/timeFormat';
import {CERTIFICATE_PROBLEMS, describeTlsStatus} from './certificateProblems';
import {
  findInvalidTlsHop,
  getFinalLink,
  isUnencrypted,
  mayBeRouterPage,
} from './portalTrace';

// Evidence names the host only: a portal's URL holds session tokens and the phone's MAC.
const buildEvidence = (ssid, host, otherRows = []) => ({
  host,
  rows: [
    {label: 'Network', value: getNetworkName(ssid)},
    {label: 'Site', value: formatHost(host), isMonospace: true},
    ...otherRows,
  ],
});

const detectHttp = ({ssid, trace}) => {
  const {host} = getFinalLink(trace);
  return {
    kind: 'portal_http',
    title: 'Wi-Fi sign-in is not encrypted',
    summary: `${getNetworkName(ssid)} · no https`,
    detail:
      'This network’s sign-in page doesn’t use https for what you type, so it can be read or changed on the way.',
    evidence: buildEvidence(ssid, host),
    evidenceKeys: [host],
  };
};

const detectInvalidCertificate = ({ssid}, {url, tls}) => {
  const {host} = checkLink(url);
  const {title, message} = CERTIFICATE_PROBLEMS[tls.problems[0]];
  const certificateRows = tls.certificates
    .slice(0, 1)
    .flatMap(({issuer, notAfter}) => [
      {label: 'Issued by', value: issuer},
      {label: 'Valid until', value: formatFullDate(notAfter)},
    ]);
  return {
    kind: 'portal_invalid_certificate',
    title: 'Wi-Fi sign-in has an invalid certificate',
    summary: `${getNetworkName(ssid)} · ${describeTlsStatus(tls)}`,
    detail: `${title}. ${message}`,
    evidence: buildEvidence(ssid, host, certificateRows),
    evidenceKeys: tls.problems.map(problem => `${host} ${problem}`),
  };
};

const listPassedKinds = ({verdict, trace}) => {
  if (verdict !== 'no_portal' && !trace.page?.isComplete) {
    return [];
  }
  // A page that falls back to http has not fixed its certificate.
  if (isUnencrypted(trace) || findInvalidTlsHop(trace)) {
    return [];
  }
  return ['portal_http', 'portal_invalid_certificate'];
};

/** Builds the argument of `recordFindings` for a finished `check`. */
export const buildPortalFindings = check => {
  const {id, networkId, trace} = check;
  if (mayBeRouterPage(trace)) {
    return {detected: [], passed: []};
  }
  const invalidHop = findInvalidTlsHop(trace);
  const detections = [
    invalidHop && detectInvalidCertificate(check, invalidHop),
    isUnencrypted(trace) && detectHttp(check),
  ].filter(Boolean);
  return {
    detected: detections.map(detection => ({
      ...detection,
      subject: networkId,
      networkId,
      sourceId: id,
    })),
    passed: listPassedKinds(check).map(kind => ({kind, subject: networkId})),
  };
};

/** The user can type any address, so such a check vouches only for the hosts that it visited. */
export const canResolveFinding = (trace, finding) =>
  trace.source !== 'typed' ||
  trace.hops.some(({url}) => checkLink(url).host === finding.evidence.host);
