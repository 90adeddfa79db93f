import {getOui} from '../network/macAddress';
import {findVendor} from '../network/vendorLookup';
import {hasOtherAuthentication, isWeakerMode} from '../wifi/compareProfiles';
import {buildLinkSighting} from './classifySighting';

const LARGE_NETWORK_BSSID_COUNT = 5;

// Factory and carrier names that many unrelated access points share.
const DEFAULT_SSID =
  /^(linksys|netgear|d-?link|tp-?link|asus|belkin|tenda|zyxel|huawei|xiaomi|openwrt|dd-wrt|mikrotik|ubnt|starlink|fritz!box( \d+)?|default|wireless|wi-?fi|wlan|home|guest|internet|android ?ap|iphone|xfinitywifi|attwifi|eduroam)([ _-]?(2\.4|2|5|6)g(hz)?)?$/i;

// A router derives further BSSIDs from its address by changing the first octet.
const getOuiSuffix = bssid => getOui(bssid).slice(3);

export const hasOtherVendor = ({bssid}, link) =>
  getOuiSuffix(bssid) !== getOuiSuffix(link.bssid) &&
  (findVendor(bssid) === null || findVendor(bssid) !== findVendor(link.bssid));

const matchesConnected = ({profile, band}, connected) => {
  // 6 GHz requires WPA3, and the same router often offers WPA2 on its other bands.
  const minimumMode =
    connected.band === '6' &&
    band !== '6' &&
    connected.profile.strongestMode === 'wpa3'
      ? 'wpa2'
      : connected.profile.strongestMode;
  return (
    !hasOtherAuthentication(profile, connected.profile) &&
    !isWeakerMode(profile.strongestMode, minimumMode)
  );
};

/**
 * Splits the recent access points that have the SSID of `link` into those whose
 * security matches the connected one, which comes first, and the rest. Other vendors
 * precede the connected one's, so that a long list does not hide them.
 */
export const groupTrustCandidates = (link, recentAccessPoints, now) => {
  const rows = recentAccessPoints
    .filter(row => row.ssid === link.ssid)
    .sort(
      (first, second) =>
        Number(hasOtherVendor(second, link)) -
          Number(hasOtherVendor(first, link)) || second.rssi - first.rssi,
    );
  const connected =
    rows.find(row => row.bssid === link.bssid) ?? buildLinkSighting(link, now);
  const otherRows = rows.filter(row => row !== connected);
  return {
    matching: [
      connected,
      ...otherRows.filter(row => matchesConnected(row, connected)),
    ],
    different: otherRows.filter(row => !matchesConnected(row, connected)),
  };
};

/** Says why a network is likely to raise further alerts, or returns null. */
export const explainLikelyAlerts = (ssid, bssidCount) => {
  if (bssidCount >= LARGE_NETWORK_BSSID_COUNT) {
    return 'A network this large usually has more access points out of range. Approve them later with “Add by walking”.';
  }
  return DEFAULT_SSID.test(ssid)
    ? 'Many other networks use this name, and each one you pass will raise the alarm.'
    : null;
};
