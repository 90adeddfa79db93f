/**
 * Every type of monitor, in the order of the screens. There is at most one
 * monitor per type, and Guardian is on exactly while its monitor is enabled.
 * `needsWifi` marks the types that read Wi-Fi names, which takes location access.
 */
export const MONITOR_TYPES = {
  wifi: {
    icon: 'wifi',
    name: 'Wi-Fi survey',
    description: 'Checks your Wi-Fi and the networks nearby',
    defaultIntervalMin: 15,
    needsWifi: true,
  },
  evil_twin: {
    icon: 'wifi-alert',
    name: 'Evil-twin check',
    description: 'Looks for copies of networks you trust',
    defaultIntervalMin: 15,
    needsWifi: true,
  },
  guardian: {
    icon: 'shield-check-outline',
    name: 'Guardian check',
    description: 'Alerts you to new devices and open ports',
    defaultIntervalMin: 15,
    needsWifi: true,
  },
  sweep: {
    icon: 'lan',
    name: 'Network sweep',
    description: 'Finds devices on trusted networks',
    defaultIntervalMin: 60,
    needsWifi: true,
  },
  honeypot: {
    icon: 'beehive-outline',
    name: 'Honeypot check',
    description: 'Reopens decoys that stopped listening',
    defaultIntervalMin: 30,
    needsWifi: false,
  },
  audit: {
    icon: 'cellphone-lock',
    name: 'Device audit',
    description: 'Checks this phone’s security settings',
    defaultIntervalMin: 1440,
    needsWifi: false,
  },
};

export const isGuardianEnabled = monitors =>
  monitors.some(monitor => monitor.type === 'guardian' && monitor.enabled);

export const getUnusedTypes = monitors =>
  Object.keys(MONITOR_TYPES).filter(
    type => !monitors.some(monitor => monitor.type === type),
  );

export const sortMonitors = monitors =>
  Object.keys(MONITOR_TYPES).flatMap(type =>
    monitors.filter(monitor => monitor.type === type),
  );
