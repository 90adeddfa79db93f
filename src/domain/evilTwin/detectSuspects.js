import {groupBy} from '../collections/groupBy';
import {isOpen} from '../wifi/compareProfiles';
import {buildLinkSighting, classifySighting} from './classifySighting';
import {removeExpiredHistories, trackFrequencies} from './frequencyHistory';
import {findChangedIpSettings, readIpSettings} from './ipBaseline';
import {createLookalikeFinder} from './lookalikeSsids';
import {getBeaconKey} from './suspects';

/**
 * @typedef {object} Match One rule that a scan row or the connection matched.
 * @property {object} network The trusted network.
 * @property {object} sighting The row, or the result of `buildLinkSighting`.
 * @property {string} evidenceType
 * @property {object} [details] Further fields for the suspect.
 */

const isApprovedLookalike = (network, sighting) =>
  network.approvedLookalikes.some(
    ({ssid, bssid}) => ssid === sighting.ssid && bssid === sighting.bssid,
  );

const matchLookalikeRules = (sightings, trustIndex) => {
  const findLookalikes = createLookalikeFinder([...trustIndex.values()]);
  return sightings
    .filter(sighting => !trustIndex.has(sighting.ssid))
    .flatMap(sighting =>
      findLookalikes(sighting.ssid, isOpen(sighting.profile))
        .filter(({network}) => !isApprovedLookalike(network, sighting))
        .map(lookalike => ({...lookalike, sighting})),
    );
};

const matchBssidRules = (sightings, trustIndex) =>
  sightings
    .filter(sighting => trustIndex.has(sighting.ssid))
    .flatMap(sighting => {
      const trustEntry = trustIndex.get(sighting.ssid);
      return classifySighting(sighting, trustEntry).map(evidenceType => ({
        network: trustEntry.network,
        sighting,
        evidenceType,
      }));
    });

const matchIpRule = (linkSighting, trustIndex) => {
  const network = trustIndex.get(linkSighting?.ssid)?.network;
  if (!network) {
    return [];
  }
  const ipSettings = readIpSettings(linkSighting);
  if (findChangedIpSettings(ipSettings, network.ipBaseline).length === 0) {
    return [];
  }
  return [
    {
      network,
      sighting: linkSighting,
      evidenceType: 'ip_changed',
      details: {ipSettings},
    },
  ];
};

const matchFrequencyRules = ({
  observation,
  trustIndex,
  frequencyHistories,
  now,
}) => {
  const {accessPoints, link} = observation;
  const approvedRows = accessPoints.filter(({ssid, bssid}) =>
    trustIndex.get(ssid)?.approvedByBssid.has(bssid),
  );
  const histories = removeExpiredHistories(frequencyHistories, now);
  const matches = [];
  for (const [key, rows] of groupBy(approvedRows, getBeaconKey)) {
    const sighting = rows.find(row => row.isNew);
    const {network, approvedByBssid} = trustIndex.get(rows[0].ssid);
    if (!sighting || approvedByBssid.get(sighting.bssid).isMultiChannel) {
      continue;
    }
    const linkFrequencyMhz =
      link?.bssid === sighting.bssid ? link.frequencyMhz : null;
    const {history, evidence} = trackFrequencies(
      histories[key],
      rows,
      linkFrequencyMhz,
    );
    histories[key] = history;
    if (evidence) {
      matches.push({network, sighting, ...evidence});
    }
  }
  return {matches, histories};
};

/**
 * Applies every rule to one scan and the connection.
 * @param {object} options
 * @param {{accessPoints: object[], link: ?object}} options.observation
 * @param {Map} options.trustIndex From `buildTrustIndex`.
 * @param {object} options.frequencyHistories As returned by the previous call; at first `{}`.
 * @param {number} options.now
 * @returns {{matchesByNetwork: Map<object, Match[]>, frequencyHistories: object}}
 */
export const detectSuspects = options => {
  const {observation, trustIndex, now} = options;
  const linkSighting = buildLinkSighting(observation.link, now);
  const sightings = observation.accessPoints
    .filter(row => row.isNew && row.ssid !== null)
    .concat(linkSighting ?? []);
  const frequencyResult = matchFrequencyRules(options);
  const matches = [
    ...matchBssidRules(sightings, trustIndex),
    ...matchLookalikeRules(sightings, trustIndex),
    ...frequencyResult.matches,
    ...matchIpRule(linkSighting, trustIndex),
  ];
  return {
    matchesByNetwork: groupBy(matches, match => match.network),
    frequencyHistories: frequencyResult.histories,
  };
};
