import {findConnectedAccessPoint} from './accessPoints';
import {formatSecurity, formatSsid} from './wifiLabels';

/**
 * The best known profile of `link`. Its scan row adds the WPA version and WPS.
 * If the two disagree, the link wins: the row may be outdated or a clone's.
 */
export const getConnectedProfile = (link, accessPoints) => {
  const rowProfile = findConnectedAccessPoint(accessPoints, link)?.profile;
  if (!rowProfile) {
    return link.profile;
  }
  const {authentication, strongestMode, owe} = link.profile;
  const isRowConsistent =
    ['unknown', rowProfile.authentication].includes(authentication) &&
    ['unknown', rowProfile.strongestMode].includes(strongestMode) &&
    ['no', rowProfile.owe].includes(owe);
  return isRowConsistent ? rowProfile : {...link.profile, wps: rowProfile.wps};
};

const describeOpenNetwork = (name, {owe}) => ({
  title: `${name} has no password`,
  summary: owe === 'only' ? 'anyone can join' : 'not encrypted',
  detail:
    owe === 'only'
      ? 'This network scrambles what you send, but anyone can join it or set up a copy that your phone can’t tell apart.'
      : 'This network isn’t encrypted. Anyone nearby can see which sites you visit, and read whatever an app sends unprotected.',
});

const describeWepNetwork = name => ({
  title: `${name} uses broken encryption`,
  summary: 'WEP',
  detail:
    'This network uses WEP. Anyone nearby can work out its password in minutes and read what you send.',
});

const describeWpaNetwork = (name, {strongestMode}) =>
  strongestMode === 'wpa'
    ? {
        title: `${name} uses outdated encryption`,
        summary: 'original WPA',
        detail:
          'This network offers only the first version of WPA, which has known weaknesses.',
      }
    : {
        severity: 'low',
        title: `${name} still allows outdated encryption`,
        summary: 'original WPA is on',
        detail:
          'Your phone can use newer encryption here, but the network also accepts the first version of WPA, which has known weaknesses.',
      };

const describeWpsNetwork = name => ({
  title: `${name} has WPS switched on`,
  summary: 'its PIN can be guessed',
  detail:
    'WPS lets devices join with a button or a short PIN. On many routers that PIN can be guessed, which reveals the Wi-Fi password.',
});

// `isDecidable` is false where the profile lacks the fact that the rule tests.
const SECURITY_RULES = [
  {
    kind: 'wifi_open',
    isDecidable: profile => profile.authentication !== 'unknown',
    isViolated: profile => profile.weakestMode === 'open',
    describeProblem: describeOpenNetwork,
  },
  {
    kind: 'wifi_wep',
    isDecidable: profile => profile.authentication !== 'unknown',
    isViolated: profile => profile.weakestMode === 'wep',
    describeProblem: describeWepNetwork,
  },
  {
    kind: 'wifi_wpa',
    isDecidable: profile => profile.weakestMode !== 'unknown',
    isViolated: profile => profile.weakestMode === 'wpa',
    describeProblem: describeWpaNetwork,
  },
  {
    kind: 'wifi_wps',
    isDecidable: profile =>
      profile.wps !== null && profile.weakestMode !== 'unknown',
    isViolated: profile => profile.wps === true,
    describeProblem: describeWpsNetwork,
  },
];

const buildEvidenceRows = ({ssid, bssid}, profile) =>
  [
    ssid && {label: 'Network', value: formatSsid(ssid)},
    bssid && {label: 'Access point', value: bssid, isMonospace: true},
    {label: 'Security', value: formatSecurity(profile)},
    profile.wps && {label: 'WPS', value: 'On'},
  ].filter(Boolean);

/** Returns the `{detected, passed}` of the connected network, for `recordFindings`. */
export const assessLinkSecurity = ({link, networkId}, profile) => {
  const name = link.ssid === null ? 'Your Wi-Fi' : formatSsid(link.ssid);
  return {
    detected: SECURITY_RULES.filter(rule => rule.isViolated(profile)).map(
      rule => ({
        kind: rule.kind,
        subject: networkId,
        networkId,
        evidence: {rows: buildEvidenceRows(link, profile)},
        evidenceKeys: [profile.strongestMode],
        ...rule.describeProblem(name, profile),
      }),
    ),
    passed: SECURITY_RULES.filter(
      rule => rule.isDecidable(profile) && !rule.isViolated(profile),
    ).map(rule => ({kind: rule.kind, subject: networkId})),
  };
};
