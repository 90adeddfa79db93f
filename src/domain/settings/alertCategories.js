/** Each kind of alert, with the setting that switches it. */
export const ALERT_CATEGORIES = {
  evilTwin: {
    settingKey: 'notifyEvilTwin',
    icon: 'wifi-alert',
    label: 'Evil-twin alarm',
    description: 'A trusted network is imitated',
  },
  guardian: {
    settingKey: 'notifyGuardian',
    icon: 'shield-alert-outline',
    label: 'Guardian',
    description: 'Something changes on your network',
  },
  honeypot: {
    settingKey: 'notifyHoneypot',
    icon: 'beehive-outline',
    label: 'Honeypot',
    description: 'A device connects to a decoy port',
  },
};

export const isAlertCategoryEnabled = (settings, category) =>
  settings.notify && settings[ALERT_CATEGORIES[category].settingKey];
