import {parseAddress} from '../network/ipv4Address';
import {getDeviceType} from '../sweep/deviceTypes';
import {createSearchMatcher} from '../text/search';
import {describeOpenPorts, describeVendor, getHostName} from './hostLabels';

const collator = new Intl.Collator('en', {numeric: true, sensitivity: 'base'});

export const HOST_FILTERS = {
  all: {label: 'All', includesHost: host => host.isPresent},
  risky: {label: 'Risky', includesHost: host => host.isPresent && host.isRisky},
  new: {label: 'New', includesHost: host => host.isPresent && host.isNew},
  known: {label: 'Known', includesHost: host => host.isPresent && host.known},
  absent: {label: 'Away', includesHost: host => !host.isPresent},
};

/** Hosts that compare as equal are listed by address. */
export const HOST_SORT_ORDERS = {
  attention: {
    label: 'Risky and new first',
    icon: 'alert-outline',
    compareHosts: (first, second) =>
      second.isRisky - first.isRisky || second.isNew - first.isNew,
  },
  address: {label: 'IP address', icon: 'numeric', compareHosts: () => 0},
  name: {
    label: 'Name',
    icon: 'sort-alphabetical-variant',
    compareHosts: (first, second) =>
      collator.compare(getHostName(first), getHostName(second)),
  },
  riskScore: {
    label: 'Risk score',
    icon: 'gauge',
    compareHosts: (first, second) => second.riskScore - first.riskScore,
  },
  firstSeen: {
    label: 'Newest first',
    icon: 'clock-outline',
    compareHosts: (first, second) => second.firstSeen - first.firstSeen,
  },
};

/** `sortOrder` is a key of `HOST_SORT_ORDERS`. */
export const sortHosts = (hosts, sortOrder) =>
  hosts
    .map(host => ({host, addressValue: parseAddress(host.ip)}))
    .sort((first, second) => first.addressValue - second.addressValue)
    .map(({host}) => host)
    .sort(HOST_SORT_ORDERS[sortOrder].compareHosts);

export const searchHosts = (hosts, query) => {
  if (query === '') {
    return hosts;
  }
  const matchesQuery = createSearchMatcher(query);
  return hosts.filter(host =>
    matchesQuery([
      host.label,
      host.notes,
      host.ip,
      host.mac,
      host.friendlyName,
      host.hostname,
      describeVendor(host),
      host.model,
      getDeviceType(host.deviceType).label,
      ...host.services,
      describeOpenPorts(host),
    ]),
  );
};

/** `filter` is a key of `HOST_FILTERS`. */
export const filterHosts = (hosts, filter) =>
  hosts.filter(HOST_FILTERS[filter].includesHost);
