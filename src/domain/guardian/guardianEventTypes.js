export const GUARDIAN_EVENT_TYPES = {
  new_device: {icon: 'plus-network-outline', tone: 'low'},
  port_opened: {icon: 'door-open', tone: 'low'},
  became_risky: {icon: 'alert-outline', tone: 'medium'},
  ip_changed: {icon: 'router-network', tone: 'medium'},
  security_changed: {icon: 'lock-alert-outline', tone: 'high'},
  open_network: {icon: 'wifi-lock-open', tone: 'medium'},
};

export const TIMELINE_ROUTE = {name: 'GuardianTimeline'};

/** The screen that shows the host or finding of `event`. */
export const getEventRoute = ({type, hostId, findingId}) => {
  if (hostId) {
    return {name: 'HostProfile', params: {hostId}};
  }
  if (findingId) {
    const name = type === 'open_network' ? 'FindingDetail' : 'EvilTwinAlarm';
    return {name, params: {findingId}};
  }
  return TIMELINE_ROUTE;
};
