import {isSameDay} from 'date-fns/isSameDay';

import {getOui} from '../network/macAddress';
import {formatDate, formatDuration, formatTime} from '../time/timeFormat';
import {MINUTE_MS} from '../time/units';
import {matchesProfile} from '../wifi/compareProfiles';
import {getChannelInfo} from '../wifi/getChannelInfo';
import {formatBand} from '../wifi/wifiLabels';
import {formatProfile, formatVendor, revealSsid} from './accessPointLabels';
import {findChangedIpSettings, IP_SETTING_LABELS} from './ipBaseline';
import {hasApprovedBssid, hasEvidenceOfRule, isLookalike} from './suspects';

/** The approved access point that is most like `suspect`. */
export const findReferenceAccessPoint = ({accessPoints}, suspect) => {
  const hasSameBand = ({bands}) => bands.includes(suspect.band);
  const equivalents = accessPoints.filter(
    ({bssid, profile}) =>
      getOui(bssid) === getOui(suspect.bssid) &&
      matchesProfile(suspect, profile),
  );
  return (
    accessPoints.find(({bssid}) => bssid === suspect.bssid) ??
    equivalents.find(hasSameBand) ??
    equivalents[0] ??
    accessPoints.find(hasSameBand) ??
    accessPoints[0]
  );
};

const buildRow = (label, expected, observed, overrides) => ({
  label,
  expected,
  observed,
  isDifferent: expected !== observed,
  ...overrides,
});

/** "11", or "6 and 11" for a suspect on several frequencies. */
export const formatChannels = ({channel, frequenciesMhz}) =>
  frequenciesMhz
    ?.map(frequencyMhz => getChannelInfo(frequencyMhz).channel)
    .sort((first, second) => first - second)
    .join(' and ') ?? String(channel);

// Access points change channel routinely, so one different channel is not marked.
const buildChannelRow = (reference, suspect) =>
  buildRow(
    'Channel',
    String(reference.channel ?? 'Unknown'),
    formatChannels(suspect),
    {isDifferent: Boolean(suspect.frequenciesMhz)},
  );

/** One row per IP setting of `suspect` that differs from `ipBaseline`. */
export const buildIpRows = (ipBaseline, {ipSettings}) =>
  (ipSettings ? findChangedIpSettings(ipSettings, ipBaseline) : []).map(name =>
    buildRow(
      IP_SETTING_LABELS[name],
      ipBaseline[name].join(', '),
      ipSettings[name].join(', '),
      {isMonospace: true},
    ),
  );

const buildSeenRow = (reference, {firstSeenAt}, now) =>
  buildRow(
    'Seen',
    now - reference.addedAt < MINUTE_MS
      ? 'Just added'
      : `For ${formatDuration(now - reference.addedAt)}`,
    `Since ${isSameDay(firstSeenAt, now) ? formatTime(firstSeenAt) : formatDate(firstSeenAt, now)}`,
  );

/**
 * Sets `suspect` beside the `baseline` of its finding.
 * @returns {{label: string, expected: string, observed: string, isDifferent: boolean, isMonospace?: boolean}[]}
 */
export const buildComparison = (baseline, suspect, now) => {
  const reference = findReferenceAccessPoint(baseline, suspect);
  return [
    isLookalike(suspect) &&
      buildRow(
        'Name',
        revealSsid(baseline.ssid, baseline.ssid),
        revealSsid(suspect.ssid, baseline.ssid),
      ),
    buildRow(
      'Security',
      formatProfile(reference.profile),
      formatProfile(suspect.profile),
      {isDifferent: !matchesProfile(suspect, reference.profile)},
    ),
    buildRow('Address', reference.bssid, suspect.bssid, {isMonospace: true}),
    !hasApprovedBssid(suspect) &&
      buildRow(
        'Maker',
        formatVendor(reference.bssid),
        formatVendor(suspect.bssid),
      ),
    hasEvidenceOfRule(suspect, 'band') &&
      !reference.bands.includes(suspect.band) &&
      buildRow(
        'Band',
        reference.bands.map(formatBand).join(', '),
        formatBand(suspect.band),
      ),
    suspect.channel !== null && buildChannelRow(reference, suspect),
    ...buildIpRows(baseline.ipBaseline, suspect),
    buildSeenRow(reference, suspect, now),
  ].filter(Boolean);
};
