import {isProtected, isWeakerMode, pickProfile} from '../wifi/compareProfiles';
import {getChannelInfo} from '../wifi/getChannelInfo';
import {mergeIpSettings, readIpSettings} from './ipBaseline';
import {hasEvidenceOfRule, isLookalike} from './suspects';

export const MAX_LABEL_LENGTH = 40;
const MAX_HISTORY_LENGTH = 50;

/**
 * @typedef {object} TrustedNetwork
 * @property {string} id
 * @property {string} ssid Unique among trusted networks.
 * @property {object[]} accessPoints The approved ones:
 *   `{bssid, label, profile, bands, channel, isMultiChannel, addedAt}`.
 * @property {string[]} knownBssids Derived from `accessPoints`.
 * @property {string} security The strongest mode among `accessPoints`.
 * @property {import('./ipBaseline').IpSettings} ipBaseline
 * @property {{ssid: string, bssid: string}[]} approvedLookalikes
 * @property {{id: string, type: string, at: number}[]} history Newest first.
 * @property {boolean} evilTwinAlarm
 * @property {number} createdAt
 */

/** The profile with the strongest mode among `accessPoints`. */
export const findStrongestProfile = accessPoints =>
  accessPoints
    .map(accessPoint => accessPoint.profile)
    .reduce((strongest, profile) =>
      strongest.strongestMode === 'unknown' ||
      isWeakerMode(strongest.strongestMode, profile.strongestMode)
        ? profile
        : strongest,
    );

/** `accessPoints` must not be empty. */
export const replaceAccessPoints = (network, accessPoints) => ({
  ...network,
  accessPoints,
  knownBssids: accessPoints.map(accessPoint => accessPoint.bssid),
  security: findStrongestProfile(accessPoints).strongestMode,
});

export const addHistoryEvent = (network, event) => ({
  ...network,
  history: [event, ...network.history].slice(0, MAX_HISTORY_LENGTH),
});

// A connection shows one negotiated mode, not the range that the access point offers.
const buildApprovedProfile = ({profile, isLink}) => {
  if (!isLink || profile.strongestMode === 'wep') {
    return pickProfile(profile);
  }
  const modes = isProtected(profile) && {
    strongestMode: profile.strongestMode === 'wpa3' ? 'wpa3' : 'unknown',
    weakestMode: 'unknown',
  };
  return {...pickProfile(profile), ...modes, owe: 'no'};
};

const createApprovedAccessPoint = (sighting, now) => ({
  bssid: sighting.bssid,
  label: null,
  profile: buildApprovedProfile(sighting),
  bands: sighting.band ? [sighting.band] : [],
  channel: sighting.channel,
  isMultiChannel: false,
  addedAt: now,
});

const addBand = (approved, band) =>
  band && !approved.bands.includes(band)
    ? {...approved, bands: [...approved.bands, band]}
    : approved;

/**
 * @param {object} options
 * @param {object[]} options.accessPoints The sightings that the user approved.
 * @param {?object} options.link Gives the IP baseline if its BSSID is among them.
 * @returns {TrustedNetwork}
 */
export const createTrustedNetwork = ({id, ssid, accessPoints, link, now}) => {
  const approvedByBssid = new Map();
  for (const sighting of accessPoints) {
    const approved =
      approvedByBssid.get(sighting.bssid) ??
      createApprovedAccessPoint(sighting, now);
    approvedByBssid.set(sighting.bssid, addBand(approved, sighting.band));
  }
  const network = {
    id,
    ssid,
    ipBaseline: readIpSettings(approvedByBssid.has(link?.bssid) ? link : null),
    approvedLookalikes: [],
    history: [],
    evilTwinAlarm: true,
    createdAt: now,
  };
  return replaceAccessPoints(network, [...approvedByBssid.values()]);
};

const listBands = ({band, frequenciesMhz = []}) => [
  band,
  ...frequenciesMhz.map(frequencyMhz => getChannelInfo(frequencyMhz).band),
];

const acceptChanges = (approved, suspect) => ({
  ...listBands(suspect).reduce(addBand, approved),
  profile: hasEvidenceOfRule(suspect, 'security')
    ? buildApprovedProfile(suspect)
    : approved.profile,
  isMultiChannel: approved.isMultiChannel || Boolean(suspect.frequenciesMhz),
});

/** Makes everything that `suspects` were flagged for part of the network's baseline. */
export const addSuspectsToBaseline = (network, suspects, now) => {
  const approvedByBssid = new Map(
    network.accessPoints.map(accessPoint => [accessPoint.bssid, accessPoint]),
  );
  for (const suspect of suspects.filter(other => !isLookalike(other))) {
    const approved = approvedByBssid.get(suspect.bssid);
    approvedByBssid.set(
      suspect.bssid,
      approved
        ? acceptChanges(approved, suspect)
        : createApprovedAccessPoint(suspect, now),
    );
  }
  return {
    ...replaceAccessPoints(network, [...approvedByBssid.values()]),
    ipBaseline: suspects
      .flatMap(suspect => suspect.ipSettings ?? [])
      .reduce(mergeIpSettings, network.ipBaseline),
    approvedLookalikes: [
      ...network.approvedLookalikes,
      ...suspects.filter(isLookalike).map(({ssid, bssid}) => ({ssid, bssid})),
    ],
  };
};
