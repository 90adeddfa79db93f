import {findVendor} from '../network/vendorLookup';
import {escapeUntrustedText, formatCodePoint} from '../text/untrustedText';
import {formatBandAndChannel, formatSecurity} from '../wifi/wifiLabels';

const PRINTABLE_ASCII = /[ -~]/;

/** A profile approved through a connection has no weakest mode to show. */
export const formatProfile = profile =>
  formatSecurity(
    profile.weakestMode === 'unknown'
      ? {...profile, weakestMode: profile.strongestMode}
      : profile,
  );

export const formatVendor = bssid => findVendor(bssid) ?? 'Not registered';

/** The user's label for an approved access point, or else its number among `accessPoints`. */
export const formatApprovedName = (accessPoint, accessPoints) =>
  accessPoint.label ?? `Access point ${accessPoints.indexOf(accessPoint) + 1}`;

/** "WPA2 · 2.4 GHz · channel 6", or the security alone where the band is unknown. */
export const formatRadio = accessPoint =>
  accessPoint.band
    ? `${formatProfile(accessPoint.profile)} · ${formatBandAndChannel(accessPoint)}`
    : formatProfile(accessPoint.profile);

/** Quotes `ssid`, with spaces marked and foreign characters as code points. */
export const revealSsid = (ssid, trustedSsid) => {
  const revealedText = Array.from(ssid, character =>
    PRINTABLE_ASCII.test(character) || trustedSsid.includes(character)
      ? character
      : formatCodePoint(character),
  )
    .join('')
    .replace(/^ +| +$| {2,}/g, spaces => '<space>'.repeat(spaces.length));
  return `“${escapeUntrustedText(revealedText)}”`;
};
