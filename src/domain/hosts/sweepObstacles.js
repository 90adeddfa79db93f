import {OBSTACLES} from '../system/obstacles';

const WIFI_SETTINGS_FIX = {label: 'Wi-Fi settings', settingsPage: 'wifi'};

export const SWEEP_OBSTACLES = {
  notConnected: {
    code: 'not_connected',
    icon: 'wifi-off',
    title: 'Join a Wi-Fi network to sweep',
    message:
      'A sweep lists the devices on the Wi-Fi you’re connected to. It doesn’t work over mobile data.',
    fix: WIFI_SETTINGS_FIX,
  },
  noAddress: {
    code: 'no_address',
    icon: 'ip-network-outline',
    title: 'No addresses to sweep',
    message:
      'This network hasn’t given your phone an IPv4 range. Wait a moment, or join it again.',
    fix: WIFI_SETTINGS_FIX,
  },
  consentNeeded: {
    code: 'consent_needed',
    icon: 'hand-back-right-outline',
    title: 'Sweeping isn’t allowed here yet',
    message: 'Picket sweeps only networks that you trust or have allowed.',
    fix: {
      label: 'Open Network Sweep',
      route: {name: 'Tabs', params: {screen: 'Network'}},
    },
  },
  notTrusted: {
    code: 'not_trusted',
    icon: 'shield-off-outline',
    title: 'Not on a trusted network',
    message: 'Picket sweeps by itself only on networks that you trust.',
    fix: {
      label: 'Open Wi-Fi Survey',
      route: {name: 'Tabs', params: {screen: 'Wifi'}},
    },
  },
  otherNetwork: {
    code: 'other_network',
    icon: 'swap-horizontal',
    title: 'This device is on another network',
    message: 'Join its network to check it again.',
    fix: WIFI_SETTINGS_FIX,
  },
};

/** Keyed by the `problem` that `discoverHosts` reports. */
export const PROBLEM_OBSTACLES = {
  vpn_blocked: {
    code: 'vpn_blocked',
    icon: 'shield-lock-outline',
    title: 'A VPN blocked the sweep',
    message:
      'Pause your VPN, or let it reach the local network, and sweep again.',
    fix: {label: 'VPN settings', settingsPage: 'vpn'},
  },
  local_network_denied: {
    code: 'local_network_denied',
    icon: 'lan-disconnect',
    title: 'Local network access is off',
    message:
      'Your phone won’t let Picket reach other devices. Allow it in Settings and sweep again.',
    fix: {label: 'Open settings', settingsPage: 'app'},
  },
  network_changed: {
    code: 'network_changed',
    icon: 'swap-horizontal',
    title: 'The network changed mid-sweep',
    message:
      'Picket kept what it found before the change. Sweep that network again for a full list.',
    fix: null,
  },
  client_isolation: {
    code: 'client_isolation',
    icon: 'eye-off-outline',
    title: 'Only the router answered',
    message:
      'Either nothing else is connected, or this network hides its devices from each other, as guest Wi-Fi often does.',
    fix: null,
  },
  no_replies: {
    code: 'no_replies',
    icon: 'help-network-outline',
    title: 'Nothing answered',
    message:
      'Not even the router replied, so this network wasn’t checked. Move closer or join it again, then sweep.',
    fix: WIFI_SETTINGS_FIX,
  },
};

export const buildClippedObstacle = sweepCidr => ({
  code: 'range_clipped',
  icon: 'arrow-collapse-horizontal',
  title: 'This network is larger than one sweep',
  message: `Picket checks only the 1,024 addresses around your phone: ${sweepCidr}.`,
  fix: null,
});

/** Returns what prevents any sweep, whatever the user allows, or null. */
export const getLinkObstacle = ({hasWifi, link, range}) => {
  if (!hasWifi) {
    return OBSTACLES.wifiMissing;
  }
  if (link === null) {
    return SWEEP_OBSTACLES.notConnected;
  }
  return range.error ? SWEEP_OBSTACLES.noAddress : null;
};

/** Returns what prevents a sweep of `target` (see `getSweepTarget`) right now, or null. */
export const getSweepObstacle = (target, {trustedOnly = false} = {}) => {
  if (target.obstacle !== null || target.isTrusted) {
    return target.obstacle;
  }
  if (trustedOnly) {
    return SWEEP_OBSTACLES.notTrusted;
  }
  return target.hasConsent ? null : SWEEP_OBSTACLES.consentNeeded;
};
