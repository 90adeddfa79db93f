import {
  CAFE,
  chainSteps,
  OFFICE,
  pressButton,
  scrollToText,
  triggerEvent,
} from '../commonSteps';

const openNetworkTab = phone => phone.openTab('Network');

const startFirstSweep = async phone => {
  await openNetworkTab(phone);
  await phone.pressButton('Start sweep');
  await phone.pressButton('Yes, sweep');
};

const runFirstSweep = async phone => {
  await startFirstSweep(phone);
  await phone.waitForText(/flagged as risky/);
};

const sweepAgain = phone =>
  phone.runOnPhone(async ({services}) => {
    await services.sweep.runSweep();
  });

const runSweepWithChanges = async phone => {
  await runFirstSweep(phone);
  await phone.triggerEvent('A device leaves');
  await phone.triggerEvent('A new device joins');
  await phone.triggerEvent('The printer opens Telnet');
  await phone.runOnPhone(async ({services}) => {
    const {networkId, link} = await services.connection.getConnection();
    const router = await services.hosts.findHostByIp({
      networkId,
      ip: link.gateway,
    });
    await services.hosts.setHostKnown({id: router.id, known: true});
  });
  await sweepAgain(phone);
};

const pauseAfter = durationMs => async phone => {
  await openNetworkTab(phone);
  await phone.runOnPhone(
    ({latency}, pauseMs) => latency.pauseAfter(pauseMs),
    durationMs,
  );
};

const addLongNamedDevice = phone =>
  phone.runOnPhone(({platform}) =>
    platform.probes.simulator.addDevice({
      ip: '192.168.1.200',
      openPorts: [21, 22, 23, 80, 139, 443, 445, 3306, 3389, 5900, 8080, 8443],
      mdns: {
        hostname:
          'accounts-department-second-floor-file-server-replacement-002',
      },
    }),
  );

const joinSecondCafe = phone =>
  phone.runOnPhone(async ({platform: {wifi, localNetwork}}) => {
    const bssid = '02:11:22:33:44:55';
    const accessPoint = wifi.simulator
      .getAccessPoints()
      .find(({ssid}) => ssid === 'CafeNet');
    wifi.simulator.addAccessPoint({...accessPoint, bssid});
    await localNetwork.simulator.disconnect();
    await localNetwork.simulator.connectTo(bssid);
  });

const searchHosts = text => async phone => {
  await phone.pressButton('Search devices');
  await phone.typeText('Name, address, maker or port', text);
};

const buildState = (name, expectedText, steps, query = CAFE) => ({
  name,
  query,
  expectedText,
  prepare: chainSteps(...steps),
});

const RUNNING_STEPS = [
  pauseAfter(1200),
  startFirstSweep,
  phone => phone.waitForText('Lobby camera'),
];
const MENU_STEPS = [runFirstSweep, pressButton('More options')];
const CAMERA_STEPS = [runFirstSweep, pressButton(/^Lobby camera/)];
const HISTORY_STEPS = [
  runSweepWithChanges,
  triggerEvent('A VPN blocks the local network'),
  sweepAgain,
  pressButton('Past sweeps'),
];

export default [
  buildState('first-use', 'Not swept yet', [openNetworkTab]),
  buildState('offline', 'Join a Wi-Fi network to sweep', [openNetworkTab], {
    scenario: 'airplane',
  }),
  buildState('no-hardware', 'This device has no Wi-Fi', [openNetworkTab], {
    scenario: 'no-hardware',
  }),
  buildState('consent', 'Are you allowed to scan CafeNet?', [
    openNetworkTab,
    pressButton('Start sweep'),
  ]),
  buildState('starting', 'Looking for devices', [
    pauseAfter(0),
    startFirstSweep,
  ]),
  buildState('running', /addresses checked/, RUNNING_STEPS),
  buildState('cancelled', 'Sweep cancelled', [
    ...RUNNING_STEPS,
    pressButton('Stop'),
  ]),
  buildState('results', 'New 1', [runSweepWithChanges]),
  buildState('away', /^Last seen/, [
    runSweepWithChanges,
    phone => phone.pressByRole('radio', 'Away 1'),
  ]),
  buildState(
    'clipped',
    'This network is larger than one sweep',
    [runFirstSweep],
    OFFICE,
  ),
  buildState('unnamed-network', /Unnamed Wi-Fi/, [runFirstSweep], {
    scenario: 'denied',
  }),
  buildState('long-name', /^accounts-department/, [
    addLongNamedDevice,
    runFirstSweep,
  ]),
  buildState('search', 'All 2', [runFirstSweep, searchHosts('printer')]),
  buildState('no-match', 'No matching devices', [
    runFirstSweep,
    searchHosts('xylophone'),
  ]),
  buildState('menu', 'Share as CSV', MENU_STEPS),
  buildState('sort', 'Newest first', [...MENU_STEPS, pressButton(/^Sort by/)]),
  buildState('network-details', 'Sweep range', [
    ...MENU_STEPS,
    pressButton(/^Network details/),
  ]),
  buildState('vpn-blocked', 'A VPN blocked the sweep', [
    triggerEvent('A VPN blocks the local network'),
    startFirstSweep,
  ]),
  buildState('vpn-blocked-later', 'A VPN blocked the sweep', [
    runFirstSweep,
    triggerEvent('A VPN blocks the local network'),
    sweepAgain,
  ]),
  buildState(
    'local-network-denied',
    'Local network access is off',
    [triggerEvent('Deny local network access (iOS)'), startFirstSweep],
    {scenario: 'iphone'},
  ),
  buildState('client-isolation', 'Only the router answered', [
    triggerEvent('Isolate Wi-Fi clients'),
    startFirstSweep,
  ]),
  buildState('no-replies', 'Nothing answered', [
    phone =>
      phone.runOnPhone(({platform}) =>
        platform.probes.simulator.setDevices([]),
      ),
    startFirstSweep,
  ]),
  buildState('network-changed', 'The network changed mid-sweep', [
    ...RUNNING_STEPS,
    phone =>
      phone.runOnPhone(({platform}) =>
        platform.localNetwork.simulator.joinSite('home'),
      ),
  ]),

  buildState('host-risky', 'Why it’s risky', CAMERA_STEPS),
  buildState('host-safe', 'Nothing risky found', [
    runFirstSweep,
    pressButton(/^Office printer/),
  ]),
  buildState('host-changes', 'Opened port 23', [
    runSweepWithChanges,
    pressButton(/^Office printer/),
    scrollToText('Opened port 23'),
  ]),
  buildState('host-matched-by-ip', 'Matched by IP address alone', [
    runSweepWithChanges,
    pressButton(/192\.168\.1\.131/),
  ]),
  buildState('host-away', 'Away or asleep', [
    runSweepWithChanges,
    phone => phone.pressByRole('radio', 'Away 1'),
    pressButton(/^MacBook/),
  ]),
  buildState('host-live', 'The sweep is still running', [
    ...RUNNING_STEPS,
    pressButton(/^Lobby camera/),
  ]),
  buildState('host-long-name', 'Why it’s risky', [
    addLongNamedDevice,
    runFirstSweep,
    pressButton(/^accounts-department/),
  ]),
  buildState('host-rename', 'Rename this device', [
    ...CAMERA_STEPS,
    pressButton('Rename'),
  ]),
  buildState('host-notes', 'About this device', [
    ...CAMERA_STEPS,
    pressButton(/^Notes/),
  ]),
  buildState('host-delete', 'Delete this device?', [
    ...CAMERA_STEPS,
    pressButton('Delete device'),
  ]),

  buildState('history-empty', 'No sweeps yet', [
    openNetworkTab,
    pressButton('Past sweeps'),
  ]),
  buildState('history-list', 'First full sweep', HISTORY_STEPS),
  buildState('history-same-name', 'CafeNet (02:11:22:33:44:55)', [
    runFirstSweep,
    joinSecondCafe,
    runFirstSweep,
    pressButton('Past sweeps'),
  ]),
  buildState('history-changes', 'Opened port 23', [
    ...HISTORY_STEPS,
    pressButton(/1 appeared/),
  ]),
  buildState('history-baseline', /count as new/, [
    ...HISTORY_STEPS,
    pressButton(/First full sweep/),
  ]),
  buildState('history-blocked', 'Sweep range', [
    ...HISTORY_STEPS,
    pressButton(/^CafeNet.*A VPN blocked/),
  ]),
];
