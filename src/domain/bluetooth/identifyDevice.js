import {findVendor} from '../network/vendorLookup';
import {COMPANY_NAMES} from './companyNames';
import {DEVICE_KINDS} from './deviceKinds';
import {APPLE_COMPANY_ID, isIBeaconFrame} from './parseBeacons';
import {EDDYSTONE_UUID} from './parseEddystoneFrame';
import {findServiceOwner} from './serviceNames';
import {getServiceId} from './uuids';

const APPEARANCE_SUBCATEGORY_BITS = 6;
const MAJOR_CLASS_MASK = 0x1f00;

// Apple's Find My frame has type 0x12, and length 0x19 while away from its owner.
const FIND_MY_PREFIX = '1219';
// Google's Find Hub frames use Eddystone's UUID with frame type 0x40 or 0x41.
const FIND_HUB_PATTERN = /^4[01]/;

const hasTrackerFrame = ({manufacturerData, serviceData}) =>
  manufacturerData.some(
    ({companyId, dataHex}) =>
      companyId === APPLE_COMPANY_ID && dataHex.startsWith(FIND_MY_PREFIX),
  ) ||
  serviceData.some(
    ({uuid, dataHex}) =>
      uuid === EDDYSTONE_UUID && FIND_HUB_PATTERN.test(dataHex),
  );

const findKind = (field, values) =>
  Object.keys(DEVICE_KINDS).find(kind =>
    DEVICE_KINDS[kind][field]?.some(value => values.includes(value)),
  );

/** Returns a key of `DEVICE_KINDS`, going only by what `device` says about itself. */
export const guessDeviceKind = device => {
  if (hasTrackerFrame(device)) {
    return 'tracker';
  }
  if (device.beacons.length > 0) {
    return 'beacon';
  }
  const appearance = device.appearance ?? 0;
  const deviceClass = device.deviceClass ?? 0;
  return (
    findKind('appearanceCategories', [
      appearance >> APPEARANCE_SUBCATEGORY_BITS,
    ]) ??
    findKind('serviceIds', device.serviceUuids.map(getServiceId)) ??
    findKind('deviceClasses', [deviceClass]) ??
    findKind('majorClasses', [deviceClass & MAJOR_CLASS_MASK]) ??
    'unknown'
  );
};

export const findMaker = ({type, address, manufacturerData, serviceUuids}) => {
  // Most BLE addresses are random, so only a Classic address names a vendor.
  if (type === 'classic') {
    return findVendor(address);
  }
  const companyNames = manufacturerData
    // Every maker's iBeacon carries Apple's identifier.
    .filter(block => !isIBeaconFrame(block))
    .map(({companyId}) => COMPANY_NAMES[companyId]);
  return (
    [...companyNames, ...serviceUuids.map(findServiceOwner)].find(Boolean) ??
    null
  );
};
