import {normalizeMacAddress} from '../network/macAddress';
import {getChannelInfo} from './getChannelInfo';
import {normalizeSsid} from './normalizeSsid';

// "psk" and "eap" (Android), "personal" and "enterprise" (iOS) span WPA versions.
const LINK_SECURITY = {
  open: {mode: 'open', authentication: 'none'},
  owe: {mode: 'open', authentication: 'none'},
  wep: {mode: 'wep', authentication: 'password'},
  psk: {mode: 'unknown', authentication: 'password'},
  personal: {mode: 'unknown', authentication: 'password'},
  sae: {mode: 'wpa3', authentication: 'password'},
  eap: {mode: 'unknown', authentication: 'enterprise'},
  enterprise: {mode: 'unknown', authentication: 'enterprise'},
  eap_wpa3: {mode: 'wpa3', authentication: 'enterprise'},
  unknown: {mode: 'unknown', authentication: 'unknown'},
};

const buildLinkProfile = securityType => {
  const {mode, authentication} =
    LINK_SECURITY[securityType] ?? LINK_SECURITY.unknown;
  return {
    strongestMode: mode,
    weakestMode: mode,
    authentication,
    enterprise: authentication === 'enterprise',
    owe: securityType === 'owe' ? 'only' : 'no',
    wps: null,
  };
};

/** Maps the placeholders of `rawLink` to null and adds `band`, `channel` and `profile`. */
export const parseLink = rawLink =>
  rawLink && {
    ...rawLink,
    ssid: normalizeSsid(rawLink.ssid),
    bssid: normalizeMacAddress(rawLink.bssid),
    ...getChannelInfo(rawLink.frequencyMhz),
    profile: buildLinkProfile(rawLink.securityType),
  };
