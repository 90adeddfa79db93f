import {groupBy} from '../collections/groupBy';

const IDENTIFIERS = ['mac', 'ssdpUuid', 'mdnsName', 'netbiosName'];

// From strongest to weakest. A match is void if a stronger identifier differs.
const MATCH_RULES = [
  {field: 'mac', strongerFields: []},
  {field: 'ssdpUuid', strongerFields: ['mac']},
  {field: 'mdnsName', strongerFields: ['mac', 'ssdpUuid']},
  {field: 'netbiosName', strongerFields: ['mac', 'ssdpUuid']},
  {field: 'ip', strongerFields: IDENTIFIERS},
];

export const hasIdentifier = host => IDENTIFIERS.some(field => host[field]);

const getKey = (host, field) => host[field]?.toLowerCase();

const groupByField = (hosts, field) =>
  groupBy(
    hosts.filter(host => host[field]),
    host => getKey(host, field),
  );

const hasConflict = (first, second, fields) =>
  fields.some(
    field =>
      first[field] &&
      second[field] &&
      getKey(first, field) !== getKey(second, field),
  );

const countEqualFields = (first, second) =>
  MATCH_RULES.filter(
    ({field}) => first[field] && getKey(first, field) === getKey(second, field),
  ).length;

const selectClosestHost = (observedHost, candidates) =>
  [...candidates].sort(
    (first, second) =>
      countEqualFields(observedHost, second) -
        countEqualFields(observedHost, first) ||
      second.lastSeen - first.lastSeen,
  )[0];

/**
 * Pairs observed hosts with the stored hosts of the same network, one to one.
 * Each rule runs over all hosts before the next, so a device that moved keeps
 * its record even if another one took its address.
 * @returns {Map<string, {storedHost: object, matchedBy: string}>} Keyed by the
 *   observed IP address. A host that matches no record has no entry.
 */
export const matchHosts = (observedHosts, storedHosts) => {
  const matches = new Map();
  const unmatchedHosts = new Set(storedHosts);

  for (const {field, strongerFields} of MATCH_RULES) {
    const storedGroups = groupByField([...unmatchedHosts], field);
    for (const [key, observedGroup] of groupByField(observedHosts, field)) {
      const [observedHost] = observedGroup;
      // A shared value, such as the MAC of a Wi-Fi extender, identifies no host.
      if (observedGroup.length > 1 || matches.has(observedHost.ip)) {
        continue;
      }
      const candidates = (storedGroups.get(key) ?? []).filter(
        candidate => !hasConflict(observedHost, candidate, strongerFields),
      );
      if (candidates.length > 0) {
        const storedHost = selectClosestHost(observedHost, candidates);
        matches.set(observedHost.ip, {storedHost, matchedBy: field});
        unmatchedHosts.delete(storedHost);
      }
    }
  }
  return matches;
};
