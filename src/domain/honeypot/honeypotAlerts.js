import {applyDetection} from '../findings/applyDetection';
import {formatPorts} from '../network/ports';
import {HOUR_MS} from '../time/units';
import {getSourceKey, getSourceName} from './honeypotSources';

export const ALERT_WINDOW_MS = HOUR_MS;

// Android limits an app's active notifications, and an evil-twin alarm must still fit.
const MAX_ALERTS_PER_WINDOW = 10;

const COMMON_FIELDS = {category: 'honeypot', isAudible: true};

/** A source alerts when its finding opens, and when it returns after `ALERT_WINDOW_MS` without a connection. */
export const shouldAlert = ({storedFinding, detection}, now) => {
  if (!storedFinding) {
    return true;
  }
  const {change} = applyDetection(storedFinding, detection, now);
  const hasReturned = now - storedFinding.lastSeenAt >= ALERT_WINDOW_MS;
  return change === 'reopened' || (change === 'updated' && hasReturned);
};

/** Returns the alert for `source` after `alertCount` others in the window, or null. */
export const buildSourceAlert = (source, alertCount) => {
  if (alertCount > MAX_ALERTS_PER_WINDOW) {
    return null;
  }
  if (alertCount === MAX_ALERTS_PER_WINDOW) {
    return {
      ...COMMON_FIELDS,
      id: 'honeypot:overflow',
      title: 'Many devices are probing this phone',
      body: 'Picket keeps logging them, without an alert for each one.',
      route: {name: 'HoneypotLog'},
    };
  }
  return {
    ...COMMON_FIELDS,
    id: `honeypot:${getSourceKey(source)}`,
    title: `${source.host ? getSourceName(source) : 'A device'} probed this phone`,
    body: `${source.remoteIp} connected to decoy ${formatPorts(source.ports)}.`,
    route: {name: 'HoneypotLog', params: {sourceKey: getSourceKey(source)}},
  };
};
