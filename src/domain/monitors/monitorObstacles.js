const WIFI_ROUTE = {name: 'Tabs', params: {screen: 'Wifi'}};

/** Why a monitor skips a check that could run by hand. */
export const MONITOR_OBSTACLES = {
  notOnWifi: {
    code: 'not_on_wifi',
    icon: 'wifi-off',
    title: 'Not on Wi-Fi',
    message: 'This check runs once you are on a network that you trust.',
    fix: {label: 'Wi-Fi settings', settingsPage: 'wifi'},
  },
  untrustedNetwork: {
    code: 'untrusted_network',
    icon: 'shield-off-outline',
    title: 'This network isn’t trusted',
    message:
      'On its own, Picket looks for devices only on networks you trust. If this one is yours, trust it in Wi-Fi Survey.',
    fix: null,
  },
  networkHidden: {
    code: 'network_hidden',
    icon: 'map-marker-alert-outline',
    title: 'Your phone hid the network’s name',
    message: 'Allow location all the time to check while Picket is closed.',
    fix: {label: 'Allow all the time', permission: 'backgroundLocation'},
  },
  noTrustedNetwork: {
    code: 'no_trusted_network',
    icon: 'shield-plus-outline',
    title: 'No trusted network yet',
    message: 'Trust a network so that Picket knows what to watch.',
    fix: {label: 'Open Wi-Fi Survey', route: WIFI_ROUTE},
  },
};
