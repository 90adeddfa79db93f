import {mergeObservations} from '../../../src/domain/hosts/mergeObservations';
import {buildHost, buildObservedHost} from '../../support/buildHost';

const SCAN = {
  scanId: 'scan-2',
  networkId: 'network-1',
  seenAt: 2000,
  hasBaseline: true,
  createHostId: () => 'host-2',
};

const mergeHost = (observedFields, storedFields) =>
  mergeObservations(
    [buildObservedHost(observedFields)],
    [buildHost(storedFields)],
    SCAN,
  )[0];

it('keeps the risk after an incomplete port scan', () => {
  expect(
    mergeHost(
      {openPorts: [80], isPortScanComplete: false},
      {openPorts: [23, 445]},
    ),
  ).toMatchObject({
    openPorts: [23, 80, 445],
    isRisky: true,
  });
});

it('replaces the ports after a complete port scan', () => {
  expect(mergeHost({openPorts: [80]}, {openPorts: [23, 445]})).toMatchObject({
    openPorts: [80],
    isRisky: false,
  });
});

it('keeps the ports of a host that answers only ARP', () => {
  expect(mergeHost({methods: ['arp']}, {openPorts: [62078]})).toMatchObject({
    openPorts: [62078],
    isPortScanComplete: false,
  });
});

it('keeps a vendor that the observation lacks', () => {
  expect(mergeHost({vendor: null}, {vendor: 'Brother'}).vendor).toBe('Brother');
});

it('advances lastSeen and keeps firstSeen', () => {
  expect(mergeHost({}, {firstSeen: 500})).toMatchObject({
    firstSeen: 500,
    lastSeen: 2000,
  });
});

it.each([true, false])(
  'sets isNew of an unmatched host to hasBaseline (%s)',
  hasBaseline => {
    const [host] = mergeObservations([buildObservedHost()], [], {
      ...SCAN,
      hasBaseline,
    });

    expect(host.isNew).toBe(hasBaseline);
  },
);
