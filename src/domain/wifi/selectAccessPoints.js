import {findVendor} from '../network/vendorLookup';
import {createSearchMatcher} from '../text/search';
import {SECURITY_MODES} from './parseCapabilities';
import {formatSecurity, formatSsid} from './wifiLabels';

const nameCollator = new Intl.Collator('en', {numeric: true});

const compareNames = (first, second) =>
  first.ssid === null || second.ssid === null
    ? Number(first.ssid === null) - Number(second.ssid === null)
    : nameCollator.compare(first.ssid, second.ssid);

const SECURITY_ORDER = [...SECURITY_MODES, 'unknown'];
const getSecurityRank = ({profile}) =>
  SECURITY_ORDER.indexOf(profile.weakestMode);

const COMPARATORS = {
  signal: (first, second) => second.rssi - first.rssi,
  name: compareNames,
  channel: (first, second) => first.frequencyMhz - second.frequencyMhz,
  security: (first, second) => getSecurityRank(first) - getSecurityRank(second),
};

const getSearchedFields = ({ssid, bssid, profile}) => [
  formatSsid(ssid),
  bssid,
  findVendor(bssid),
  formatSecurity(profile),
  profile.wps ? 'WPS' : null,
];

/** Filters by `query`, and sorts by `sortKey`, then by signal. */
export const selectAccessPoints = (
  accessPoints,
  {query = '', sortKey = 'signal'},
) => {
  const matchesQuery = createSearchMatcher(query);
  return accessPoints
    .filter(row => query === '' || matchesQuery(getSearchedFields(row)))
    .sort(
      (first, second) =>
        COMPARATORS[sortKey](first, second) ||
        COMPARATORS.signal(first, second),
    );
};
