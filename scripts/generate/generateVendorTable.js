// Writes the compact OUI table that src/domain/network/vendorLookup.js reads,
// from the IEEE registry as packaged in oui-data.
import {writeFileSync} from 'node:fs';

import registry from 'oui-data';

import {
  NAME_INDEX_LENGTH,
  NAME_INDEX_RADIX,
} from '../../src/domain/network/vendorLookup';

const OUTPUT_PATH = 'src/assets/generated/vendorTable.json';

const COMPANY_SUFFIX =
  /[\s,.]+(inc|incorporated|corp|corporation|corporate|co|company|ltd|limited|llc|gmbh|ag|kg|ab|oy|bv|b\.v|sa|s\.a|sas|srl|s\.p\.a|pte|pty|pvt|plc|technology|technologies|industries|systems|&)\.?$/i;

// The registry spells these brands in several ways.
const BRAND_NAMES = [
  'TP-Link',
  'Netgear',
  'Huawei',
  'ASUSTek',
  'Ubiquiti',
  'D-Link',
  'Xiaomi',
  'ZTE',
  'AVM',
  'Raspberry Pi',
];

// These registrants hide the vendor or subdivide the block among many.
const ANONYMOUS_REGISTRANTS = ['Private', 'IEEE Registration Authority'];

const shortenVendorName = registrant => {
  let name = registrant.split('\n')[0].trim();
  while (COMPANY_SUFFIX.test(name)) {
    name = name.replace(COMPANY_SUFFIX, '');
  }
  const brandName = BRAND_NAMES.find(brand =>
    new RegExp(`^${brand}\\b`, 'i').test(name),
  );
  return brandName ?? name;
};

const assignments = Object.keys(registry)
  .filter(prefix => prefix.length === 6)
  .sort()
  .map(oui => ({
    oui: oui.toLowerCase(),
    name: shortenVendorName(registry[oui]),
  }))
  .filter(({name}) => !ANONYMOUS_REGISTRANTS.includes(name));

const names = [...new Set(assignments.map(({name}) => name))];
const nameIndexes = new Map(names.map((name, index) => [name, index]));

const encodeEntry = ({oui, name}) =>
  oui +
  nameIndexes
    .get(name)
    .toString(NAME_INDEX_RADIX)
    .padStart(NAME_INDEX_LENGTH, '0');

writeFileSync(
  OUTPUT_PATH,
  JSON.stringify({
    entries: assignments.map(encodeEntry).join(''),
    names: names.join('\n'),
  }),
);
console.log(`Wrote ${assignments.length} OUIs to ${OUTPUT_PATH}`);
