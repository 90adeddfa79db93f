import {getDistinctNetworkName} from '../network/networkNames';
import {formatPorts} from '../network/ports';
import {formatCount, formatNumber} from '../text/numberFormat';
import {PROBLEM_OBSTACLES} from './sweepObstacles';

export const DIFFERENCE_TYPES = {
  appeared: {label: 'Appeared', icon: 'login', tone: 'medium'},
  left: {label: 'Left', icon: 'logout', tone: 'neutral'},
  changed: {label: 'Changed', icon: 'swap-horizontal', tone: 'low'},
};

const CANCELLED_OBSTACLE = {
  code: 'sweep_cancelled',
  icon: 'stop-circle-outline',
  title: 'Sweep cancelled',
  message: 'Picket kept what it found. Some devices and ports may be missing.',
  fix: null,
};

const FAILED_OBSTACLE = {
  code: 'sweep_failed',
  icon: 'alert-circle-outline',
  title: 'The sweep didn’t finish',
  message: 'Picket was closed or hit an error. Sweep again for a full list.',
  fix: null,
};

/** Names the network of `sweep`, with a BSSID if another network in `sweeps` has its SSID. */
export const getSweepNetworkName = (sweep, sweeps) =>
  getDistinctNetworkName(
    {ssid: sweep.ssid, bssid: sweep.networkBssid},
    sweeps.filter(other => other.networkId !== sweep.networkId),
  );

/** Returns the obstacle that kept a stored `sweep` from checking every host, or null. */
export const getIncompleteSweepObstacle = ({isComplete, problem, status}) => {
  if (problem !== null) {
    return PROBLEM_OBSTACLES[problem];
  }
  if (isComplete) {
    return null;
  }
  return status === 'cancelled' ? CANCELLED_OBSTACLE : FAILED_OBSTACLE;
};

/** For example "9 devices". An incomplete sweep cannot show that there are none. */
export const describeHostCount = ({hostCount, isComplete}) =>
  isComplete || hostCount > 0
    ? formatCount(hostCount, 'device')
    : 'Not checked';

/** For example "2 appeared, 1 left", "No changes" or "Sweep cancelled". */
export const describeSweepResult = sweep => {
  const obstacle = getIncompleteSweepObstacle(sweep);
  if (obstacle !== null) {
    return obstacle.title;
  }
  if (sweep.isBaseline) {
    return 'First full sweep';
  }
  const phrases = Object.keys(DIFFERENCE_TYPES)
    .filter(type => sweep.differenceCounts[type] > 0)
    .map(type => `${formatNumber(sweep.differenceCounts[type])} ${type}`);
  return phrases.length > 0 ? phrases.join(', ') : 'No changes';
};

/** For example "Moved from 192.168.1.7 · Opened port 22". */
export const describeDifference = difference => {
  const {type, isNew, previousIp, openedPorts, closedPorts} = difference;
  return [
    type === 'appeared' && (isNew ? 'Seen for the first time' : 'Came back'),
    type === 'left' && 'Stopped answering',
    previousIp && `Moved from ${previousIp}`,
    openedPorts.length > 0 && `Opened ${formatPorts(openedPorts)}`,
    closedPorts.length > 0 && `Closed ${formatPorts(closedPorts)}`,
  ]
    .filter(Boolean)
    .join(' · ');
};

/** Returns `{label, value, isMonospace}` rows for a network's addresses. */
export const buildAddressRows = ({gateway, dnsServers, cidr}) =>
  [
    ['Gateway', gateway],
    ['DNS', dnsServers.join(', ')],
    ['Sweep range', cidr],
  ].map(([label, value]) => ({
    label,
    value: value || 'Unknown',
    isMonospace: Boolean(value),
  }));
