import {findVendor} from '../network/vendorLookup';
import {describeMdnsServices} from './describeMdnsServices';
import {BANNER_SIGNATURES} from './deviceSignatures';
import {guessDeviceType} from './guessDeviceType';
import {getServiceName} from './probedPorts';

const METHOD_ORDER = ['mdns', 'ssdp', 'netbios', 'icmp', 'arp', 'tcp'];

/** What a sweep knows about a host before any reply has been parsed. */
export const EMPTY_EVIDENCE = {
  isGateway: false,
  methods: [],
  arpMac: null,
  nodeStatus: null,
  mdnsName: null,
  mdnsServices: {},
  ssdpUuid: null,
  descriptionTarget: null,
  upnpDevice: null,
  openPorts: [],
  banners: [],
  isPortScanComplete: false,
};

const identifyProduct = banners =>
  BANNER_SIGNATURES.flatMap(({vendor, pattern}) =>
    banners
      .filter(banner => pattern.test(banner))
      .map(banner => ({vendor, model: pattern.exec(banner)[1]})),
  )[0];

/**
 * Merges `evidence` (the fields of `EMPTY_EVIDENCE`, plus `ip`) into an
 * ObservedHost. A fact that no source gave is null. `bannerVendor` is apart from
 * `vendor` because it names the maker of the software, which others rebrand.
 */
export const describeObservedHost = evidence => {
  const {ip, nodeStatus, mdnsName, upnpDevice, openPorts, banners} = evidence;
  const mdns = describeMdnsServices(evidence.mdnsServices);
  const product = identifyProduct(banners);

  const mac = evidence.arpMac ?? nodeStatus?.mac ?? mdns.mac;
  // The OUI often names the maker of the network chip, so it ranks lower.
  const vendor =
    upnpDevice?.manufacturer ?? mdns.vendor ?? (mac && findVendor(mac)) ?? null;
  const model = upnpDevice?.modelName ?? mdns.model ?? product?.model ?? null;
  const netbiosName = nodeStatus?.hostname ?? null;
  const friendlyName = upnpDevice?.friendlyName ?? mdns.friendlyName;
  const guess = guessDeviceType({
    isGateway: evidence.isGateway,
    model,
    names: [friendlyName, mdnsName, netbiosName],
    upnpType: upnpDevice?.deviceType,
    advertisedServices: mdns.labels,
    banners,
    openPorts,
    netbiosName,
  });

  return {
    ip,
    mac,
    vendor,
    bannerVendor: product?.vendor ?? null,
    model,
    hostname: mdnsName ?? netbiosName,
    friendlyName,
    mdnsName,
    netbiosName,
    ssdpUuid: evidence.ssdpUuid,
    methods: METHOD_ORDER.filter(method => evidence.methods.includes(method)),
    openPorts,
    isPortScanComplete: evidence.isPortScanComplete,
    services: [...new Set([...openPorts.map(getServiceName), ...mdns.labels])],
    deviceType: guess?.type ?? null,
    deviceTypeBasis: guess?.basis ?? null,
  };
};
