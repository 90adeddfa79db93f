import {OBSTACLES} from '../system/obstacles';

export const PORTAL_OBSTACLES = {
  notConnected: {
    code: 'not_connected',
    icon: 'wifi-off',
    title: 'Join a Wi-Fi network first',
    message: 'Join the network, then come back here before you sign in to it.',
    fix: {label: 'Wi-Fi settings', settingsPage: 'wifi'},
  },
  networkChanged: {
    code: 'network_changed',
    icon: 'swap-horizontal',
    title: 'Wi-Fi changed during the check',
    message: 'Nothing was saved. Check again.',
    fix: null,
  },
};

/** Keyed by the `portalProbe` outcomes in which the request never left the phone. */
export const OUTCOME_OBSTACLES = {
  bind_failed: {
    code: 'vpn_blocked',
    icon: 'shield-lock-outline',
    title: 'Picket couldn’t use Wi-Fi',
    message: 'A VPN is the usual cause. Pause it and check again.',
    fix: {label: 'VPN settings', settingsPage: 'vpn'},
  },
  local_network_denied: {
    code: 'local_network_denied',
    icon: 'lan-disconnect',
    title: 'Local network access is off',
    message: 'Allow it in Settings, so that Picket can reach the sign-in page.',
    fix: {label: 'Open settings', settingsPage: 'app'},
  },
};

export const getPortalObstacle = ({hasWifi, isWifiEnabled, link}) => {
  if (!hasWifi) {
    return OBSTACLES.wifiMissing;
  }
  if (isWifiEnabled === false) {
    return OBSTACLES.wifiOff;
  }
  return link === null ? PORTAL_OBSTACLES.notConnected : null;
};
