/**
 * @typedef {object} Profile The security that an access point or a link offers.
 * @property {string} strongestMode One of `SECURITY_MODES`, or "unknown".
 * @property {string} weakestMode Differs from `strongestMode` in transition mode.
 * @property {'none' | 'password' | 'enterprise' | 'unknown'} authentication
 * @property {boolean} enterprise
 * @property {'no' | 'transition' | 'only'} owe Only "only" is encrypted (RFC 8110).
 * @property {?boolean} wps Null for a link, which does not report it.
 */

/** From weakest to strongest. The mode "unknown" has no rank. */
export const SECURITY_MODES = ['open', 'wep', 'wpa', 'wpa2', 'wpa3'];

const GROUP_PATTERN = /\[([^[\]]*)\]/g;
// A suite is "protocol-keyManagement-ciphers". Its tokens may contain "-" too.
const PROTOCOL_PATTERN = /^(WPA\d?|RSN|WAPI|OSEN)(-|$)/;
const CIPHERS_PATTERN = /-(CCMP|GCMP|TKIP|SMS4|None|\?).*$/;

const WPA2_KEY_PATTERN = /^(FT\/)?(PSK|EAP|FILS)/;
const WPA3_KEY_PATTERN = /SAE|SUITE.B/;
const SHA256_EAP_KEY = 'EAP/SHA256';
const FAST_TRANSITION_EAP_KEY = 'FT/EAP';

const parseSuite = group => {
  const [protocol, ...keyParts] = group.replace(CIPHERS_PATTERN, '').split('-');
  return keyParts
    .join('-')
    .split('+')
    .map(key => ({protocol, key}));
};

const getKeyMode = ({protocol, key}, {groups, keys}) => {
  if (protocol === 'WPA') {
    return 'wpa';
  }
  if (!['RSN', 'WPA2', 'WPA3'].includes(protocol)) {
    return 'unknown';
  }
  if (key.startsWith('OWE')) {
    return 'open';
  }
  // WPA3-Enterprise is SHA-256 EAP with protected management frames. Fast
  // transition exists in both versions, so it is WPA3 only if they are required.
  const isWpa3Enterprise =
    (key === SHA256_EAP_KEY && groups.includes('MFPC')) ||
    (key === FAST_TRANSITION_EAP_KEY &&
      keys.includes(SHA256_EAP_KEY) &&
      groups.includes('MFPR'));
  if (isWpa3Enterprise || WPA3_KEY_PATTERN.test(key)) {
    return 'wpa3';
  }
  return WPA2_KEY_PATTERN.test(key) ? 'wpa2' : 'unknown';
};

const getOfferedModes = ({groups, suites, keys}) => {
  const modes = suites.map(suite => getKeyMode(suite, {groups, keys}));
  if (groups.includes('WEP')) {
    modes.push('wep');
  }
  const hasServiceSet = groups.includes('ESS') || groups.includes('IBSS');
  if (modes.length === 0 && hasServiceSet) {
    modes.push('open');
  }
  return SECURITY_MODES.filter(mode => modes.includes(mode));
};

const getAuthentication = (keys, strongestMode) => {
  if (keys.some(key => /EAP|FILS|SUITE.B/.test(key))) {
    return 'enterprise';
  }
  if (strongestMode === 'wep' || keys.some(key => /PSK|SAE/.test(key))) {
    return 'password';
  }
  return strongestMode === 'open' ? 'none' : 'unknown';
};

const getOweState = keys => {
  if (keys.includes('OWE')) {
    return 'only';
  }
  return keys.includes('OWE_TRANSITION') ? 'transition' : 'no';
};

/**
 * Parses Android's `ScanResult.capabilities`, such as "[RSN-PSK+SAE-CCMP][ESS]".
 * A missing string or an unrecognized suite gives the mode "unknown", never "open".
 * @returns {Profile}
 */
export const parseCapabilities = capabilities => {
  const groups = Array.from(
    (capabilities ?? '').matchAll(GROUP_PATTERN),
    match => match[1],
  );
  const suites = groups
    .filter(
      group => PROTOCOL_PATTERN.test(group) || CIPHERS_PATTERN.test(group),
    )
    .flatMap(parseSuite);
  const keys = suites.map(suite => suite.key);
  const modes = getOfferedModes({groups, suites, keys});
  const strongestMode = modes.at(-1) ?? 'unknown';
  const authentication = getAuthentication(keys, strongestMode);

  return {
    strongestMode,
    weakestMode: modes[0] ?? 'unknown',
    authentication,
    enterprise: authentication === 'enterprise',
    owe: getOweState(keys),
    wps: groups.some(group => /^WPS(-|$)/.test(group)),
  };
};
