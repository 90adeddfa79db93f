import {FINDING_KINDS} from '../domain/findings/findingKinds';

/** The screen that shows `finding`. */
export const getFindingRoute = finding => ({
  name: finding.kind === 'evil_twin' ? 'EvilTwinAlarm' : 'FindingDetail',
  params: {findingId: finding.id},
});

const SOURCE_LINKS = {
  wifi: () => ({
    icon: 'wifi',
    label: 'Open Wi-Fi Survey',
    route: {name: 'Tabs', params: {screen: 'Wifi'}},
  }),
  evilTwin: finding => ({
    icon: 'wifi-alert',
    label: 'Open the alarm',
    route: getFindingRoute(finding),
  }),
  sweep: finding => ({
    icon: 'lan',
    label: 'See this device',
    route: {name: 'HostProfile', params: {hostId: finding.subject}},
  }),
  audit: () => ({
    icon: 'cellphone-lock',
    label: 'Open Device Audit',
    route: {name: 'DeviceAudit'},
  }),
  honeypot: finding => ({
    icon: 'beehive-outline',
    label: 'Open the honeypot log',
    route: {name: 'HoneypotLog', params: {sourceKey: finding.subject}},
  }),
  portal: () => ({
    icon: 'login-variant',
    label: 'Open Captive Portal Check',
    route: {name: 'CaptivePortal'},
  }),
  exposure: () => ({
    icon: 'email-search-outline',
    label: 'Open Exposure Check',
    route: {name: 'Exposure'},
  }),
};

/** The `{icon, label, route}` of the tool or record that `finding` came from. */
export const getFindingSourceLink = finding =>
  SOURCE_LINKS[FINDING_KINDS[finding.kind].source](finding);
