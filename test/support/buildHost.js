import {assessHostRisk} from '../../src/domain/hosts/hostRisk';

/** An ObservedHost with a known vendor, no identifiers and no open ports. */
export const buildObservedHost = overrides => ({
  ip: '192.168.4.20',
  mac: null,
  vendor: 'Example Devices',
  bannerVendor: null,
  model: null,
  hostname: null,
  friendlyName: null,
  mdnsName: null,
  netbiosName: null,
  ssdpUuid: null,
  methods: ['icmp'],
  openPorts: [],
  isPortScanComplete: true,
  services: [],
  deviceType: null,
  deviceTypeBasis: null,
  ...overrides,
});

/** A stored Host whose risk matches its other fields. */
export const buildHost = overrides => {
  const host = {
    ...buildObservedHost(),
    id: 'host-1',
    networkId: 'network-1',
    scanId: 'scan-1',
    matchedBy: null,
    isPresent: true,
    isNew: false,
    checkpoint: null,
    known: false,
    label: null,
    notes: null,
    firstSeen: 1000,
    lastSeen: 1000,
    ...overrides,
  };
  return {...host, ...assessHostRisk(host)};
};
