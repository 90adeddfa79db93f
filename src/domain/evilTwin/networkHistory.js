import {formatCount} from '../text/numberFormat';
import {escapeUntrustedText} from '../text/untrustedText';
import {hasApprovedBssid, isLookalike} from './suspects';

/** The history event for approving `suspects`, which are similar to each other. */
export const buildApprovalEvent = suspects => {
  const [suspect] = suspects;
  if (isLookalike(suspect)) {
    return {
      type: 'lookalike_approved',
      label: escapeUntrustedText(suspect.ssid),
    };
  }
  return {
    type: hasApprovedBssid(suspect) ? 'change_approved' : 'access_points_added',
    bssid: suspect.bssid,
    count: suspects.length,
  };
};

const nameAccessPoints = ({bssid, count}, network) =>
  count > 1
    ? formatCount(count, 'access point')
    : (network.accessPoints.find(approved => approved.bssid === bssid)?.label ??
      bssid);

const EVENT_WORDING = {
  trusted: {
    icon: 'shield-check-outline',
    buildTitle: () => 'You trusted this network',
  },
  alarm_enabled: {
    icon: 'bell-outline',
    buildTitle: () => 'You turned the alarm on',
  },
  alarm_disabled: {
    icon: 'bell-off-outline',
    buildTitle: () => 'You turned the alarm off',
  },
  suspect_found: {
    icon: 'alert-outline',
    tone: 'high',
    buildTitle: ({label}) => label,
  },
  access_points_added: {
    icon: 'plus-circle-outline',
    buildTitle: (event, network) =>
      `You added ${nameAccessPoints(event, network)}`,
  },
  change_approved: {
    icon: 'check-circle-outline',
    buildTitle: (event, network) =>
      `You accepted a change to ${nameAccessPoints(event, network)}`,
  },
  lookalike_approved: {
    icon: 'check-circle-outline',
    buildTitle: ({label}) => `You allowed the similar name “${label}”`,
  },
  access_point_removed: {
    icon: 'minus-circle-outline',
    buildTitle: ({label}) => `You removed ${label}`,
  },
  ip_baseline_reset: {
    icon: 'ip-network-outline',
    buildTitle: () => 'You updated the expected settings',
  },
};

/** The `{icon, tone, title}` of an event in `network`'s history. */
export const describeHistoryEvent = (event, network) => {
  const {icon, tone = 'neutral', buildTitle} = EVENT_WORDING[event.type];
  return {icon, tone, title: buildTitle(event, network)};
};
