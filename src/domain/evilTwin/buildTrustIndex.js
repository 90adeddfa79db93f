import {getOui} from '../network/macAddress';
import {isProtected} from '../wifi/compareProfiles';
import {getSsidForms, splitIntoSegments} from './lookalikeSsids';

// A campus has hundreds of access points but few combinations of OUI and profile.
const listEquipmentTypes = accessPoints => {
  const typesByKey = new Map();
  for (const {bssid, profile} of accessPoints) {
    const equipmentType = {oui: getOui(bssid), profile};
    typesByKey.set(JSON.stringify(equipmentType), equipmentType);
  }
  return [...typesByKey.values()];
};

const buildEntry = network => ({
  network,
  approvedByBssid: new Map(
    network.accessPoints.map(accessPoint => [accessPoint.bssid, accessPoint]),
  ),
  equipmentTypes: listEquipmentTypes(network.accessPoints),
  ssidForms: getSsidForms(network.ssid),
  ssidSegments: splitIntoSegments(network.ssid),
  isProtected: network.accessPoints.some(({profile}) => isProtected(profile)),
});

/** Maps each trusted SSID to its network and the lookups that the detector needs. */
export const buildTrustIndex = networks =>
  new Map(networks.map(network => [network.ssid, buildEntry(network)]));
