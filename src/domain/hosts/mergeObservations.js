import {mergePorts} from '../network/ports';
import {assessHostRisk} from './hostRisk';
import {matchHosts} from './matchHosts';

/**
 * @typedef {object} Host One device on one network. It has every field of an
 *   ObservedHost (null where unknown), and these:
 * @property {string} id
 * @property {string} networkId
 * @property {string} scanId The last scan that saw it.
 * @property {?string} matchedBy The field that linked its last sighting to this record.
 * @property {boolean} isPresent False once a completed check has missed it.
 * @property {boolean} isNew
 * @property {number} riskScore
 * @property {boolean} isRisky
 * @property {?{ip: string, openPorts: number[], isRisky: boolean, isPresent: boolean}} checkpoint
 *   Its state at the network's last completed sweep. Null if first seen since.
 * @property {boolean} known
 * @property {?string} label
 * @property {?string} notes
 * @property {number} firstSeen
 * @property {number} lastSeen
 */

// A lost datagram must not erase these, so each keeps its last observed value.
const RETAINED_FIELDS = [
  'mac',
  'vendor',
  'bannerVendor',
  'model',
  'hostname',
  'friendlyName',
  'mdnsName',
  'netbiosName',
  'ssdpUuid',
  'deviceType',
  'deviceTypeBasis',
];

const getUnion = (first, second) => [...new Set([...first, ...second])];

const createHost = ({networkId, hasBaseline, seenAt, createHostId}) => ({
  id: createHostId(),
  networkId,
  openPorts: [],
  services: [],
  isNew: hasBaseline,
  checkpoint: null,
  known: false,
  label: null,
  notes: null,
  firstSeen: seenAt,
});

// A sleeping device's Wi-Fi chip answers ARP while its open ports stay silent.
const isProbablyAsleep = (host, {methods}) =>
  host.openPorts.length > 0 && methods.every(method => method === 'arp');

// An incomplete port scan proves that ports are open, never that they closed.
const mergePortScan = (host, observedHost) => {
  const {openPorts, services} = observedHost;
  const isPortScanComplete =
    observedHost.isPortScanComplete && !isProbablyAsleep(host, observedHost);
  const retainedPorts = isPortScanComplete ? [] : host.openPorts;
  const retainedServices = isPortScanComplete ? [] : host.services;
  return {
    isPortScanComplete,
    openPorts: mergePorts(retainedPorts, openPorts),
    services: getUnion(retainedServices, services),
  };
};

const mergeRetainedFields = (host, observedHost) =>
  Object.fromEntries(
    RETAINED_FIELDS.map(field => [
      field,
      observedHost[field] ?? host[field] ?? null,
    ]),
  );

/**
 * Returns one Host per observed host: its updated record, or a new one.
 * @param {object[]} observedHosts
 * @param {Host[]} storedHosts Every host of the network.
 * @param {{scanId: string, networkId: string, seenAt: number, hasBaseline: boolean, createHostId: () => string}} scan
 */
export const mergeObservations = (observedHosts, storedHosts, scan) => {
  const matches = matchHosts(observedHosts, storedHosts);

  return observedHosts.map(observedHost => {
    const match = matches.get(observedHost.ip);
    const previousHost = match?.storedHost ?? createHost(scan);
    const host = {
      ...previousHost,
      ...mergeRetainedFields(previousHost, observedHost),
      ...mergePortScan(previousHost, observedHost),
      ip: observedHost.ip,
      methods: [...observedHost.methods],
      matchedBy: match?.matchedBy ?? null,
      isPresent: true,
      scanId: scan.scanId,
      lastSeen: scan.seenAt,
    };
    return {...host, ...assessHostRisk(host)};
  });
};

/** Returns those of `missedHosts` whose address now belongs to one of `seenHosts`. */
export const getDisplacedHosts = (seenHosts, missedHosts) => {
  const seenIps = new Set(seenHosts.map(host => host.ip));
  return missedHosts.filter(host => seenIps.has(host.ip));
};
