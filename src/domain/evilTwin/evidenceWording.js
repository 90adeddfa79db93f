const IMITATION = {
  buildHeadline: name => `A network is imitating ${name}`,
  assessment: 'Very likely an imitation',
};

const SECURITY_CHANGE = {
  buildHeadline: name => `The security of ${name} has changed`,
  assessment: 'An imitation, unless you changed it',
};

const LOOKALIKE = {
  buildHeadline: name => `A network is named almost like ${name}`,
  assessment: 'Look-alike name',
};

/**
 * What the user reads for each evidence type. `label` names the evidence in lists
 * and reports, and `assessment` says how much it means.
 */
export const EVIDENCE_WORDING = {
  unknown_weaker: {
    ...IMITATION,
    label: 'Copy with weaker security',
    explanation:
      'It uses the same name, with security that is easier to break.',
  },
  unknown_authentication: {
    ...IMITATION,
    label: 'Copy with a different sign-in',
    explanation:
      'It asks for a different kind of sign-in, which is a way to collect passwords.',
  },
  known_weaker: {
    ...SECURITY_CHANGE,
    label: 'Security got weaker',
    explanation:
      'An address you trust now offers weaker security. Either the router was changed, or someone copied its address.',
  },
  known_authentication: {
    ...SECURITY_CHANGE,
    label: 'Sign-in changed',
    explanation:
      'An address you trust now asks for a different kind of sign-in. Either the router was changed, or someone copied its address.',
  },
  cloned_bssid: {
    ...IMITATION,
    label: 'One address on two channels',
    explanation:
      'An address you trust is on two channels at once, so a second device has probably copied it.',
  },
  ssid_confusable: {
    buildHeadline: name => `A network is disguised as ${name}`,
    assessment: 'Very likely an imitation',
    label: 'Disguised name',
    explanation:
      'Its name looks the same, but hides extra spaces, invisible characters or look-alike letters.',
  },
  unknown_mismatch: {
    buildHeadline: name => `An unknown device is using the name ${name}`,
    assessment: 'Could be an imitation',
    label: 'Unfamiliar access point',
    explanation:
      'Its maker or security settings match none of the access points you trust.',
  },
  unknown_match: {
    buildHeadline: name => `${name} has a new access point`,
    assessment: 'Could be your own',
    label: 'New access point like yours',
    explanation:
      'Its maker and security match yours, as a new mesh point’s would. An imitator can copy both.',
  },
  ssid_variant_open: {
    ...LOOKALIKE,
    label: 'Similar name, no password',
    explanation:
      'Its name differs only in capitals or punctuation, and it has no password.',
  },
  ip_changed: {
    buildHeadline: name => `${name} now routes your traffic differently`,
    assessment: 'Could be a settings change',
    label: 'Changed gateway, DHCP or DNS',
    explanation:
      'The gateway, DHCP server or DNS is not the one you trusted. A false one can send you to fake sites.',
  },
  frequency_mismatch: {
    buildHeadline: name => `You may be on a copy of ${name}`,
    assessment: 'Could be an imitation',
    label: 'Connected on another channel',
    explanation:
      'Your phone connected on one channel, while scans kept finding the same address on another.',
  },
  band_changed: {
    buildHeadline: name => `An access point of ${name} changed band`,
    assessment: 'Could be a hotspot',
    label: 'Address on another band',
    explanation:
      'Phone hotspots do this, but routers almost never do. Someone may have copied its address.',
  },
  ssid_variant: {
    ...LOOKALIKE,
    label: 'Similar name',
    explanation:
      'Its name differs only in capitals or punctuation. It may simply be a neighbour’s.',
  },
  ssid_similar_open: {
    ...LOOKALIKE,
    label: 'Similar name, no password',
    explanation:
      'Its name is one or two characters off, and it has no password.',
  },
};

/** Replaces the wording of "unknown_weaker" for an unencrypted suspect. */
export const OPEN_COPY_WORDING = {
  ...IMITATION,
  label: 'Open copy',
  explanation:
    'It has no password, so anyone running it can watch what you send.',
};

/** Replaces the wording of "unknown_weaker" for a WPA2 suspect. */
export const WPA2_COPY_WORDING = {
  buildHeadline: name => `A network may be imitating ${name}`,
  assessment: 'An imitation, or older equipment',
  label: 'Copy with older security',
  explanation:
    'It uses the same name with older security. An older extender or router of your own would look like this too.',
};
