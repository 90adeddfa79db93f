import {CAPABILITIES} from '../../dev/fakes/wifi/capabilities';
import {DAY_MS, SECOND_MS} from '../../src/domain/time/units';
import {createManualClock} from './createManualClock';
import {
  createTestPlatform,
  restartPlatform,
  startServices,
} from './createTestServices';

const SCAN_INTERVAL_MS = 30 * SECOND_MS;

export const CAFE_ROW = {
  ssid: 'CafeNet',
  bssid: '3c:84:6a:1f:20:b4',
  capabilities: CAPABILITIES.wpa2,
  frequencyMhz: 2437,
  rssi: -58,
};

export const OPEN_TWIN_ROW = {
  ...CAFE_ROW,
  bssid: '02:1a:7e:9c:44:01',
  capabilities: CAPABILITIES.open,
  frequencyMhz: 2462,
  rssi: -38,
};

export const OTHER_VENDOR_ROW = {...CAFE_ROW, bssid: '00:c0:ca:9c:44:02'};

/** An unapproved access point with the OUI and security of `CAFE_ROW`. */
export const buildMeshRow = (index, overrides) => ({
  ...CAFE_ROW,
  bssid: `3c:84:6a:70:${index.toString(16).padStart(4, '0').match(/../g).join(':')}`,
  ...overrides,
});

const createHarness = async (platform, state) => {
  const {services, liveState} = await startServices(platform);
  const {clock, localNetwork, notifications} = platform;
  const getNetwork = async () =>
    (await services.trustedNetworks.getTrustedNetworks())[0];
  const getFinding = () =>
    services.findings.getFindingBySubject({
      kind: 'evil_twin',
      subject: state.networkId,
    });
  const getSuspects = async () =>
    (await getFinding())?.evidence.incident.suspects ?? [];

  return {
    platform,
    services,
    liveState,
    clock,
    getNetwork,
    getFinding,
    getSuspects,
    /** Processes `rows` as a scan `intervalMs` later. A row may have an `ageMs`. */
    processScan: (rows, intervalMs = SCAN_INTERVAL_MS) => {
      clock.advanceBy(intervalMs);
      const elapsedRealtimeMs = clock.now() - state.bootTime;
      return services.wifi.processWifiScan({
        elapsedRealtimeMs,
        rows: rows.map(({ageMs = 0, ...row}) => ({
          ...row,
          timestampUs: (elapsedRealtimeMs - ageMs) * 1000,
        })),
      });
    },
    /** Starts a new link, which differs from the one at trust time by `changes`. */
    joinNetwork: changes =>
      localNetwork.simulator.updateLink({
        ...state.trustedLink,
        linkId: `join-${++state.joinCount}`,
        ...changes,
      }),
    getEvidenceTypes: async () =>
      (await getSuspects()).flatMap(suspect => suspect.evidenceTypes),
    /** Whether each notification so far was audible. */
    getSounds: () =>
      notifications.simulator
        .getHistory()
        .filter(({category}) => category === 'evilTwin')
        .map(({isAudible}) => isAudible),
    setFindingStatus: async status =>
      services.findings.setFindingStatus({id: (await getFinding()).id, status}),
    approveSuspects: suspects =>
      services.trustedNetworks.approveSuspects({id: state.networkId, suspects}),
    disableAlarm: () =>
      services.trustedNetworks.setAlarmEnabled({
        id: state.networkId,
        isEnabled: false,
      }),
    restartProcess: async () =>
      createHarness(await restartPlatform(platform), state),
  };
};

/**
 * Starts the services in the café, trusts `rows` while connected with `linkChanges`,
 * and disconnects. `nearbyRows` are in the same scan but are not approved.
 */
export const trustCafeNet = async ({
  rows = [CAFE_ROW],
  nearbyRows = [],
  linkChanges,
  os = 'android',
} = {}) => {
  const clock = createManualClock();
  const platform = await createTestPlatform({
    scenarioId: 'cafe',
    scenarioOverrides: {os},
    clock,
  });
  const {simulator} = platform.localNetwork;
  await simulator.updateLink({ssid: rows[0].ssid, ...linkChanges});
  const state = {
    bootTime: clock.now() - DAY_MS,
    trustedLink: simulator.getLink(),
    joinCount: 0,
  };
  const harness = await createHarness(platform, state);
  const {connection, trustedNetworks} = harness.services;

  const {link} = await connection.getConnection();
  const nearbyAccessPoints =
    os === 'ios'
      ? []
      : (await harness.processScan([...rows, ...nearbyRows])).accessPoints;
  const network = await trustedNetworks.trustNetwork({
    ssid: link.ssid,
    accessPoints:
      os === 'ios'
        ? [{...link, isLink: true}]
        : nearbyAccessPoints.slice(0, rows.length),
    nearbyAccessPoints,
    link,
  });
  state.networkId = network.id;
  await simulator.disconnect();
  return {...harness, networkId: network.id};
};
