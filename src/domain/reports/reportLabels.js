import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isSameYear} from 'date-fns/isSameYear';

import {formatDateTime, formatFullDate} from '../time/timeFormat';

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

/** "8 Jan 2027, 9:41". A report is read later, so it holds no relative time. */
export const formatReportTime = time => format(time, 'd MMM yyyy, H:mm');

/** "UTC+01:00". */
export const formatUtcOffset = time => format(time, "'UTC'xxx");

/** "2–8 January 2027" or "28 January – 3 February 2027". */
export const formatRange = ({rangeFrom, rangeTo}) => {
  const lastDay = formatFullDate(rangeTo);
  if (isSameDay(rangeFrom, rangeTo)) {
    return lastDay;
  }
  if (isSameMonth(rangeFrom, rangeTo)) {
    return `${format(rangeFrom, 'd')}–${lastDay}`;
  }
  return isSameYear(rangeFrom, rangeTo)
    ? `${format(rangeFrom, 'd MMMM')} – ${lastDay}`
    : `${formatFullDate(rangeFrom)} – ${lastDay}`;
};
