const CATEGORY_SETTING_KEYS = {
  evilTwin: 'notifyEvilTwin',
  guardian: 'notifyGuardian',
  honeypot: 'notifyHoneypot',
};

export const isAlertCategoryEnabled = (settings, category) =>
  settings.notify && settings[CATEGORY_SETTING_KEYS[category]];
