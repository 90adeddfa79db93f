export const UNSUPPORTED_OBSTACLE = {
  code: 'traffic_unsupported',
  icon: 'swap-vertical',
  title: 'Not available on iPhone',
  message:
    'Apple supports VPNs only when they send your traffic to a server. Picket keeps everything on the phone, so this tool is for Android. Try App Privacy Report, under Privacy & Security in Settings.',
  fix: null,
};

/** By the `state` of a capture that did not start. */
export const START_OBSTACLES = {
  consent_needed: {
    icon: 'key-remove',
    title: 'Picket needs VPN permission',
    message:
      'Nothing is being monitored. Try again and choose OK when Android asks. If it didn’t ask, another app is set as the always-on VPN.',
  },
  error: {
    icon: 'alert-circle-outline',
    title: 'Couldn’t start monitoring',
    message:
      'Android didn’t let Picket open its VPN. Another VPN or a work profile may be in the way.',
  },
};
