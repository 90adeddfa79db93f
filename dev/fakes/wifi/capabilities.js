/** Capabilities strings as Android prints them. */
export const CAPABILITIES = {
  open: '[ESS]',
  owe: '[RSN-OWE-CCMP-128][ESS][MFPR][MFPC]',
  wep: '[WEP][ESS]',
  wpa: '[WPA-PSK-TKIP][ESS]',
  wpaWpa2: '[WPA-PSK-CCMP+TKIP][WPA2-PSK-CCMP+TKIP][RSN-PSK-CCMP+TKIP][ESS]',
  wpa2: '[WPA2-PSK-CCMP-128][RSN-PSK-CCMP-128][ESS]',
  wpa2Wps: '[WPA2-PSK-CCMP-128][RSN-PSK-CCMP-128][ESS][WPS]',
  wpa2Wpa3: '[WPA2-PSK-CCMP-128][RSN-PSK+SAE-CCMP-128][ESS][MFPC]',
  wpa3: '[RSN-SAE-CCMP-128][ESS][MFPR][MFPC]',
  wpa2Enterprise: '[WPA2-EAP/SHA1-CCMP-128][RSN-EAP/SHA1-CCMP-128][ESS]',
};

// The first pattern that matches decides how a phone associates.
const SECURITY_TYPES = [
  {pattern: /EAP\/SHA256/, android: 'eap_wpa3', ios: 'enterprise'},
  {pattern: /EAP/, android: 'eap', ios: 'enterprise'},
  {pattern: /SAE/, android: 'sae', ios: 'personal'},
  {pattern: /PSK/, android: 'psk', ios: 'personal'},
  {pattern: /WEP/, android: 'wep', ios: 'wep'},
  {pattern: /OWE/, android: 'owe', ios: 'open'},
  {pattern: /RSN|WPA|^$/, android: 'unknown', ios: 'unknown'},
];

/** The `securityType` that `os` reports for a link to an access point. */
export const getSecurityType = (capabilities, os) =>
  SECURITY_TYPES.find(({pattern}) => pattern.test(capabilities ?? ''))?.[os] ??
  'open';
