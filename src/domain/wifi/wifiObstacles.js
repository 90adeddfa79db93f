/** See `Obstacle` in domain/system/obstacles.js. */
export const WIFI_OBSTACLES = {
  notConnected: {
    code: 'wifi_not_connected',
    icon: 'wifi-strength-off-outline',
    title: 'You’re not on Wi-Fi',
    message: 'Join a network so Picket can check how well it protects you.',
    fix: {label: 'Wi-Fi settings', settingsPage: 'wifi'},
  },
  securityUnknown: {
    code: 'wifi_security_unknown',
    icon: 'lock-question',
    title: 'Couldn’t read this network’s security',
    message:
      'Look for WPA2 or WPA3 in the network’s details in Wi-Fi settings.',
    fix: {label: 'Wi-Fi settings', settingsPage: 'wifi'},
  },
  scanThrottled: {
    code: 'wifi_scan_throttled',
    icon: 'timer-sand',
    title: 'Android is limiting scans',
    message:
      'It allows four every two minutes, so the next scan has to wait a little.',
    fix: null,
  },
  scanStale: {
    code: 'wifi_scan_stale',
    icon: 'clock-alert-outline',
    title: 'The last scan brought nothing new',
    message: 'Your phone only repeated older results. Try again in a moment.',
    fix: null,
  },
  scanEmpty: {
    code: 'wifi_scan_empty',
    icon: 'wifi-strength-outline',
    title: 'No networks found',
    message:
      'Your phone reported no Wi-Fi in range. Move closer to a router and try again.',
    fix: null,
  },
  scanUnsupported: {
    code: 'wifi_scan_unsupported',
    icon: 'cellphone-information',
    title: 'iPhone doesn’t list nearby Wi-Fi',
    message:
      'Apple lets apps see only the network you’re on, without its signal or channel. Picket still checks that one against the networks you trust.',
    fix: null,
  },
};
