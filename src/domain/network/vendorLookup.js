import {entries, names} from '../../assets/generated/vendorTable.json';
import {getOui, isLocallyAdministered} from './macAddress';

// `entries` is a sorted sequence of fixed-width records: six hex digits of OUI,
// then the index into `names` in base 36. A string needs no parsing at load.
const OUI_LENGTH = 6;
export const NAME_INDEX_LENGTH = 3;
export const NAME_INDEX_RADIX = 36;
const ENTRY_LENGTH = OUI_LENGTH + NAME_INDEX_LENGTH;

let vendorNames = null;

const findEntry = oui => {
  let lowIndex = 0;
  let highIndex = entries.length / ENTRY_LENGTH - 1;
  while (lowIndex <= highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    const offset = middleIndex * ENTRY_LENGTH;
    const entry = entries.slice(offset, offset + ENTRY_LENGTH);
    if (entry.startsWith(oui)) {
      return entry;
    }
    if (entry < oui) {
      lowIndex = middleIndex + 1;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return null;
};

/**
 * Returns the registered vendor of a normalized MAC `address`, or null.
 * Metro's inline requires defer named imports, and so the table, until the first call.
 */
export const findVendor = address => {
  if (isLocallyAdministered(address)) {
    return null;
  }
  const entry = findEntry(getOui(address).replace(/:/g, ''));
  if (entry === null) {
    return null;
  }
  vendorNames ??= names.split('\n');
  return vendorNames[parseInt(entry.slice(OUI_LENGTH), NAME_INDEX_RADIX)];
};
