import {getOui} from '../network/macAddress';
import {
  hasOtherAuthentication,
  isWeaker,
  matchesProfile,
} from '../wifi/compareProfiles';

/** Presents the connection like a scan row. Null if the phone withholds its identity. */
export const buildLinkSighting = (link, now) => {
  if (!link?.ssid || !link.bssid) {
    return null;
  }
  // A pre-shared key is WPA or WPA2, so at best WPA2.
  const profile =
    link.securityType === 'psk'
      ? {...link.profile, strongestMode: 'wpa2', weakestMode: 'wpa2'}
      : link.profile;
  return {...link, profile, isLink: true, seenAt: now};
};

const classifyUnknownBssid = (sighting, equipmentTypes) => {
  if (equipmentTypes.every(({profile}) => isWeaker(sighting, profile))) {
    return 'unknown_weaker';
  }
  const hasNewAuthentication = equipmentTypes.every(({profile}) =>
    hasOtherAuthentication(sighting.profile, profile),
  );
  if (hasNewAuthentication) {
    return 'unknown_authentication';
  }
  const matchesEquipment = equipmentTypes.some(
    ({oui, profile}) =>
      oui === getOui(sighting.bssid) && matchesProfile(sighting, profile),
  );
  return matchesEquipment ? 'unknown_match' : 'unknown_mismatch';
};

/** The evidence type of a change in an `approved` access point's security, or null. */
export const classifySecurityChange = (sighting, approved) => {
  if (isWeaker(sighting, approved.profile)) {
    return 'known_weaker';
  }
  return hasOtherAuthentication(sighting.profile, approved.profile)
    ? 'known_authentication'
    : null;
};

const classifyBandChange = ({band}, {bands}) =>
  band && bands.length > 0 && !bands.includes(band) ? 'band_changed' : null;

/** Lists the evidence types of one row or connection whose SSID is that of `trustEntry`. */
export const classifySighting = (sighting, trustEntry) => {
  const approved = trustEntry.approvedByBssid.get(sighting.bssid);
  if (!approved) {
    return [classifyUnknownBssid(sighting, trustEntry.equipmentTypes)];
  }
  return [
    classifySecurityChange(sighting, approved),
    classifyBandChange(sighting, approved),
  ].filter(Boolean);
};
