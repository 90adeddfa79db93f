import {format} from 'date-fns/format';

import {formatCount, formatNumber} from '../text/numberFormat';
import {formatBand, formatRssi, formatSsid} from '../wifi/wifiLabels';
import {
  formatProfile,
  formatRadio,
  formatVendor,
  revealSsid,
} from './accessPointLabels';
import {
  buildIpRows,
  findReferenceAccessPoint,
  formatChannels,
} from './buildComparison';
import {describeSuspect, listEvidenceLabels} from './describeSuspect';
import {listEvidenceKeys} from './mergeSuspects';
import {getStrongestEvidence, isLookalike} from './suspects';

const MAX_LISTED_SUSPECT_COUNT = 20;
const VERY_CLOSE_RSSI = -45;

// The rows are read later and elsewhere, so they hold no relative time.
const formatTimestamp = time => format(time, 'd MMMM yyyy, H:mm');

const buildSuspectRows = (baseline, suspect) => [
  {label: 'Suspect', value: suspect.bssid, isMonospace: true},
  {label: 'Why it was flagged', value: listEvidenceLabels(suspect).join('; ')},
  isLookalike(suspect) && {
    label: 'Its name',
    value: revealSsid(suspect.ssid, baseline.ssid),
  },
  {label: 'Its security', value: formatProfile(suspect.profile)},
  {label: 'Its maker', value: formatVendor(suspect.bssid)},
  suspect.band && {
    label: 'Its channel',
    value: `${formatChannels(suspect)} (${formatBand(suspect.band)})`,
  },
  suspect.rssi !== null && {
    label: 'Its last signal',
    value: formatRssi(suspect.rssi),
  },
  ...buildIpRows(baseline.ipBaseline, suspect).map(row => ({
    label: row.label,
    value: `${row.observed} (expected ${row.expected})`,
  })),
  suspect.wasConnected && {label: 'This phone connected to it', value: 'Yes'},
  {label: 'First seen', value: formatTimestamp(suspect.firstSeenAt)},
  {label: 'Last seen', value: formatTimestamp(suspect.lastSeenAt)},
];

const buildOtherSuspectRows = (baseline, suspects) => {
  const unlistedCount = suspects.length - MAX_LISTED_SUSPECT_COUNT;
  return [
    ...suspects.slice(0, MAX_LISTED_SUSPECT_COUNT).map((suspect, index) => ({
      label: `Suspect ${index + 2}`,
      value: [
        suspect.bssid,
        isLookalike(suspect) && revealSsid(suspect.ssid, baseline.ssid),
        listEvidenceLabels(suspect)[0],
        formatRadio(suspect),
      ]
        .filter(Boolean)
        .join(' · '),
    })),
    unlistedCount > 0 && {
      label: 'Further suspects',
      value: `${formatNumber(unlistedCount)}, listed in Picket`,
    },
  ];
};

const buildEvidenceRows = ({baseline, incident}, suspect) => {
  const reference = findReferenceAccessPoint(baseline, suspect);
  return [
    {label: 'Trusted network', value: formatSsid(baseline.ssid)},
    {label: 'Trusted access point', value: reference.bssid, isMonospace: true},
    {label: 'Expected security', value: formatProfile(reference.profile)},
    ...buildSuspectRows(baseline, suspect),
    ...buildOtherSuspectRows(
      baseline,
      incident.suspects.filter(other => other !== suspect),
    ),
  ].filter(Boolean);
};

const buildSummary = suspects => {
  const [suspect] = suspects;
  const [label] = listEvidenceLabels(suspect);
  const reason = label[0].toLowerCase() + label.slice(1);
  if (suspects.length > 1) {
    return `${reason}, ${formatCount(suspects.length, 'suspect')}`;
  }
  const isVeryClose =
    !suspect.isLink && suspect.rssi !== null && suspect.rssi >= VERY_CLOSE_RSSI;
  return isVeryClose ? `${reason}, very close by` : reason;
};

/** The finding for `incident`. It copies the baseline, so it outlives the trusted network. */
export const buildTwinDetection = (network, incident) => {
  const {id, ssid, accessPoints, ipBaseline} = network;
  const evidence = {incident, baseline: {ssid, accessPoints, ipBaseline}};
  const [suspect] = incident.suspects;
  const {headline, explanation} = describeSuspect(suspect, ssid, false);
  return {
    kind: 'evil_twin',
    subject: id,
    sourceId: id,
    severity: getStrongestEvidence(suspect).severity,
    title: `Possible evil twin of ${formatSsid(ssid)}`,
    summary: buildSummary(incident.suspects),
    detail: `${headline}. ${explanation}`,
    evidence: {...evidence, rows: buildEvidenceRows(evidence, suspect)},
    evidenceKeys: incident.suspects.flatMap(listEvidenceKeys),
  };
};

/** The `evidence` of a finding as plain text, with `suspect` in detail. */
export const buildEvidenceText = (evidence, suspect) => {
  const {headline, explanation} = describeSuspect(
    suspect,
    evidence.baseline.ssid,
    false,
  );
  return [
    `${headline}. ${explanation}`,
    '',
    ...buildEvidenceRows(evidence, suspect).map(
      ({label, value}) => `${label}: ${value}`,
    ),
    '',
    'Recorded by Picket’s evil-twin alarm.',
  ].join('\n');
};
