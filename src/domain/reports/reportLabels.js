import {format} from 'date-fns/format';

import {formatDateTime} from '../time/timeFormat';

const FILE_ID_LENGTH = 8;

export const ALL_NETWORKS_LABEL = 'All networks';

/** Tells apart networks that share an SSID: by last visit, subnet and access point. */
export const describeNetwork = (network, {now, isConnected}) => {
  const {lastSeenAt, cidr, bssids} = network;
  const visit = isConnected ? 'Connected now' : formatDateTime(lastSeenAt, now);
  const addresses = [cidr, bssids[0]].filter(Boolean).join(' · ');
  return addresses ? `${visit}\n${addresses}` : visit;
};

/** The recipient sees this name. It holds no SSID, which is untrusted text. */
export const buildFileName = ({id, createdAt}) =>
  `Picket-report-${format(createdAt, 'yyyy-MM-dd')}-${id.slice(0, FILE_ID_LENGTH)}.pdf`;
