const VERDICTS = {
  open: {
    tone: 'medium',
    icon: 'lock-open-variant-outline',
    title: 'No password, no encryption',
    message: 'Anyone nearby can join it and watch what is sent unprotected.',
    articleId: 'wifi_open',
  },
  owe: {
    tone: 'medium',
    icon: 'lock-open-variant-outline',
    title: 'Encrypted, but open to everyone',
    message: 'Others can’t listen in, but nothing proves who runs it.',
    articleId: 'wifi_open',
  },
  wep: {
    tone: 'high',
    icon: 'lock-alert-outline',
    title: 'Broken encryption',
    message: 'A WEP password can be worked out in minutes. Treat it as open.',
    articleId: 'wifi_wep',
  },
  wpa: {
    tone: 'medium',
    icon: 'lock-clock',
    title: 'Allows outdated encryption',
    message: 'The first version of WPA has known weaknesses.',
    articleId: 'wifi_wpa',
  },
  wpa2: {
    tone: 'pass',
    icon: 'lock-check-outline',
    title: 'Good encryption',
    message: 'WPA2 is safe as long as the password is long and kept private.',
  },
  wpa2Wpa3: {
    tone: 'pass',
    icon: 'lock-check-outline',
    title: 'Strong encryption',
    message: 'Newer devices use WPA3 here, and older ones fall back to WPA2.',
  },
  wpa3: {
    tone: 'pass',
    icon: 'lock-check-outline',
    title: 'Strong encryption',
    message: 'WPA3 is the best protection that Wi-Fi offers.',
  },
  enterprise: {
    tone: 'pass',
    icon: 'lock-check-outline',
    title: 'Encrypted, with personal sign-ins',
    message: 'Each person joins with their own account, not a shared password.',
  },
  unknownVersion: {
    tone: 'primary',
    icon: 'lock-outline',
    title: 'Encrypted, version unknown',
    message: 'Your phone doesn’t say which version of WPA this network uses.',
  },
  unknown: {
    tone: 'neutral',
    icon: 'lock-question',
    title: 'Security unknown',
    message: 'Picket can’t tell how this network is protected.',
  },
};

const getVerdictKey = ({strongestMode, weakestMode, authentication, owe}) => {
  if (weakestMode === 'unknown') {
    return authentication === 'unknown' ? 'unknown' : 'unknownVersion';
  }
  if (['open', 'wep', 'wpa'].includes(weakestMode)) {
    return owe === 'only' ? 'owe' : weakestMode;
  }
  if (authentication === 'enterprise') {
    return 'enterprise';
  }
  return strongestMode === weakestMode ? weakestMode : 'wpa2Wpa3';
};

/** Words `profile` as `{tone, icon, title, message, articleId?}`, by its weakest mode. */
export const describeSecurity = profile => VERDICTS[getVerdictKey(profile)];
