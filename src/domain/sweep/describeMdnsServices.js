import {normalizeMacAddress} from '../network/macAddress';
import {MDNS_SERVICES} from './mdnsServiceTypes';
import {normalizeField} from './normalizeField';

// TXT keys from the Bonjour Printing, AirPlay, HomeKit and Cast protocols.
const VENDOR_KEYS = ['manufacturer', 'usb_mfg', 'vendor'];
const MODEL_KEYS = ['model', 'am', 'rpmd', 'usb_mdl', 'ty', 'md'];
const APPLE_MODEL_PATTERN =
  /^(iPhone|iPad|i?Mac[A-Za-z]*|AppleTV|AudioAccessory)\d+,\d+$/;

// _raop and _sonos use "<identifier>@<name>"; _workstation uses "<name> [<MAC>]".
const IDENTIFIER_PREFIX = /^(?:RINCON_)?([0-9a-f]{12})\d*@/i;
const MAC_SUFFIX = / \[([0-9a-f:]{17})\]$/i;

const findTxtValue = (txt, keys) =>
  keys.map(key => normalizeField(txt[key])).find(Boolean);

const getDisplayName = ({name, txt, hasOpaqueName}) =>
  normalizeField(
    hasOpaqueName
      ? txt.fn
      : name.replace(IDENTIFIER_PREFIX, '').replace(MAC_SUFFIX, ''),
  );

const getMac = ({name, txt}) =>
  normalizeMacAddress(
    txt.deviceid ??
      (IDENTIFIER_PREFIX.exec(name) ?? MAC_SUFFIX.exec(name))?.[1],
  );

// For _raop, "md" lists metadata types instead of the model.
const getModel = ({type, txt}) =>
  findTxtValue(txt, type === '_raop._tcp' ? ['am'] : MODEL_KEYS);

const getVendor = service =>
  findTxtValue(service.txt, VENDOR_KEYS) ??
  (APPLE_MODEL_PATTERN.test(getModel(service)) ? 'Apple' : service.vendor);

/** Summarizes `servicesByType`, which maps a DNS-SD type to its `{name, txt}`. */
export const describeMdnsServices = servicesByType => {
  const services = MDNS_SERVICES.filter(({type}) => servicesByType[type]).map(
    definition => ({...definition, ...servicesByType[definition.type]}),
  );
  const findFirst = getValue => services.map(getValue).find(Boolean) ?? null;
  return {
    friendlyName: findFirst(getDisplayName),
    mac: findFirst(getMac),
    vendor: findFirst(getVendor),
    model: findFirst(getModel),
    labels: services.map(({label}) => label),
  };
};
