import {getNetworkName} from '../network/networkNames';
import {describeMethods, getHostName} from './hostLabels';
import {getRiskReasons, hasTelnet, RISKY_SCORE} from './hostRisk';

const HOST_FINDING_RULES = [
  {
    kind: 'host_risky',
    isPortBased: true,
    appliesTo: host => host.isRisky,
    describeFinding: (host, name) => ({
      title: `${name} is risky`,
      summary: getRiskReasons(host)[0].title,
      detail: `The device at ${host.ip} has a risk score of ${host.riskScore}. Picket flags devices at ${RISKY_SCORE} or more.`,
      evidenceKeys: getRiskReasons(host).map(reason => reason.code),
    }),
  },
  {
    kind: 'host_telnet',
    isPortBased: true,
    appliesTo: host => hasTelnet(host) && !host.isRisky,
    describeFinding: (host, name) => ({
      title: `${name} has Telnet open`,
      summary: `port 23 on ${host.ip}`,
      detail: `The device at ${host.ip} accepts Telnet, which sends logins without encryption.`,
    }),
  },
  {
    kind: 'host_new',
    isPortBased: false,
    // Strangers come and go on a public network, and the user cannot act on that.
    appliesTo: (host, {isTrusted}) => isTrusted && host.isNew && !host.known,
    describeFinding: (host, name) => ({
      title: `${name} is new here`,
      summary: `joined as ${host.ip}`,
      detail: `Earlier sweeps of this network didn’t see the device at ${host.ip}.`,
    }),
  },
];

const buildEvidenceRows = (host, ssid) =>
  [
    {label: 'Network', value: getNetworkName(ssid)},
    {label: 'IP address', value: host.ip, isMonospace: true},
    {label: 'MAC address', value: host.mac, isMonospace: true},
    {label: 'Open ports', value: host.openPorts.join(', ')},
    {label: 'Found by', value: describeMethods(host)},
    ...getRiskReasons(host).map(({title, points}) => ({
      label: title,
      value: `+${points} risk`,
    })),
  ].filter(row => row.value);

const buildDetection = (rule, host, ssid) => ({
  kind: rule.kind,
  subject: host.id,
  sourceId: host.scanId,
  networkId: host.networkId,
  evidence: {rows: buildEvidenceRows(host, ssid)},
  ...rule.describeFinding(host, getHostName(host)),
});

/** The `{kind, subject}` of every finding that can exist for `hostId`. */
export const getHostFindingKeys = hostId =>
  HOST_FINDING_RULES.map(({kind}) => ({kind, subject: hostId}));

/**
 * Returns `{detected, passed}` for `findings.recordFindings`.
 * @param {import('./mergeObservations').Host[]} hosts
 * @param {object} scan
 * @param {string} scan.scanId
 * @param {?string} scan.ssid
 * @param {boolean} scan.isTrusted
 * @param {'network' | 'host' | 'partial'} scan.coverage A completed sweep, a completed
 *   rescan, or a scan that was cancelled or had a problem, which resolves nothing.
 */
export const evaluateHostFindings = (hosts, scan) => {
  const {scanId, ssid, coverage} = scan;
  const isEvaluated = ({rule, host}) =>
    rule.isPortBased ? host.scanId === scanId : coverage === 'network';
  const isConclusive = ({rule, host}) =>
    coverage !== 'partial' && (host.isPortScanComplete || !rule.isPortBased);

  const checks = hosts
    .flatMap(host => HOST_FINDING_RULES.map(rule => ({rule, host})))
    .filter(isEvaluated);
  return {
    detected: checks
      .filter(({rule, host}) => rule.appliesTo(host, scan))
      .map(({rule, host}) => buildDetection(rule, host, ssid)),
    passed: checks
      .filter(({rule, host}) => !rule.appliesTo(host, scan))
      .filter(isConclusive)
      .map(({rule, host}) => ({kind: rule.kind, subject: host.id})),
  };
};
