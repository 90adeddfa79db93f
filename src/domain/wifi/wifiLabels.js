import {formatNumber} from '../text/numberFormat';
import {escapeUntrustedText} from '../text/untrustedText';

const SECURITY_LABELS = {
  open: 'Open',
  wep: 'WEP',
  wpa: 'WPA',
  wpa2: 'WPA2',
  wpa3: 'WPA3',
  unknown: 'Unknown',
};

const AUTHENTICATION_LABELS = {
  none: 'No password',
  password: 'Password',
  enterprise: 'Enterprise',
  unknown: 'Unknown',
};

const SIGNAL_LEVELS = [
  {minRssi: -55, barCount: 4, label: 'Excellent'},
  {minRssi: -67, barCount: 3, label: 'Good'},
  {minRssi: -78, barCount: 2, label: 'Fair'},
  {minRssi: -Infinity, barCount: 1, label: 'Weak'},
];

/** Returns `{barCount, label}`, with 1 to 4 bars. */
export const getSignalLevel = rssi =>
  SIGNAL_LEVELS.find(level => rssi >= level.minRssi);

/** "−58 dBm". */
export const formatRssi = rssi => `${formatNumber(rssi)} dBm`;

/** The escaped name, or "Hidden network" for null. */
export const formatSsid = ssid =>
  ssid === null ? 'Hidden network' : escapeUntrustedText(ssid);

/** "2.4 GHz". */
export const formatBand = band => (band ? `${band} GHz` : 'Unknown band');

/** "2.4 GHz · channel 6". */
export const formatBandAndChannel = ({band, channel}) =>
  band ? `${formatBand(band)} · channel ${channel}` : formatBand(band);

/** One word for a badge: the strongest mode, or else the authentication type. */
export const formatShortSecurity = ({
  strongestMode,
  weakestMode,
  authentication,
  owe,
}) => {
  if (strongestMode === 'unknown') {
    return AUTHENTICATION_LABELS[authentication];
  }
  if (weakestMode === 'wpa' && strongestMode === 'wpa2') {
    return 'WPA/2';
  }
  return owe === 'only' ? 'OWE' : SECURITY_LABELS[strongestMode];
};

/** For example "WPA2", "WPA2/WPA3 Enterprise" or "Enhanced Open". */
export const formatSecurity = profile => {
  const {strongestMode, weakestMode, authentication, owe} = profile;
  if (strongestMode === 'unknown') {
    return AUTHENTICATION_LABELS[authentication];
  }
  if (owe === 'only') {
    return 'Enhanced Open';
  }
  const modes = [...new Set([weakestMode, strongestMode])]
    .map(mode => SECURITY_LABELS[mode])
    .join('/');
  return authentication === 'enterprise' ? `${modes} Enterprise` : modes;
};
