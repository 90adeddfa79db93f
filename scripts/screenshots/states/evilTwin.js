const CAFE = {scenario: 'cafe'};
const OFFICE = {scenario: 'office'};
const IPHONE = {scenario: 'iphone'};

/** Builds a `prepare` function that runs `steps` in order. */
const chainSteps =
  (...steps) =>
  async phone => {
    for (const step of steps) {
      await step(phone);
    }
  };

const triggerEvent = label => phone => phone.triggerEvent(label);
const pressButton = name => phone => phone.pressButton(name);
const scrollToText = text => phone => phone.scrollToText(text);
const simulate = operation => phone => phone.simulate(operation);

const openTrustedTab = async phone => {
  await phone.openTab('Wi-Fi');
  await phone.openTab('Trusted');
};

const trustNetwork = triggerEvent('Trust the connected network');

// An event in the background raises no banner, which would cover the header.
const runInBackground = (...steps) =>
  chainSteps(
    simulate(({platform}) => platform.appState.simulator.setActive(false)),
    ...steps,
    simulate(({platform}) => platform.appState.simulator.setActive(true)),
  );

const raiseAlarm = (...labels) =>
  chainSteps(trustNetwork, runInBackground(...labels.map(triggerEvent)));

const openFinding = chainSteps(
  phone => phone.openTab('Findings'),
  pressButton(/^Possible evil twin/),
);

const openAlarm = (...labels) => chainSteps(raiseAlarm(...labels), openFinding);
const openTrustSheet = chainSteps(
  openTrustedTab,
  pressButton('Trust this network'),
);
const openNetwork = chainSteps(
  openTrustedTab,
  pressButton(/ · checked|Can’t warn you/),
);
const startWalk = chainSteps(openNetwork, pressButton('Add by walking'));

// Records 12 minutes of scans, in the last four of which an open twin gets closer.
const recordApproachingTwin = simulate(async ({platform}) => {
  const {simulator} = platform.wifi;
  const twin = {
    ssid: 'CafeNet',
    bssid: '02:1a:7e:9c:44:01',
    capabilities: '[ESS]',
    frequencyMhz: 2462,
  };
  for (let minutesAgo = 12; minutesAgo > 0; minutesAgo--) {
    platform.clock.now = () => Date.now() - minutesAgo * 60000;
    if (minutesAgo <= 4) {
      simulator.removeAccessPoint(twin.bssid);
      simulator.addAccessPoint({...twin, rssi: -46 - 6 * minutesAgo});
    }
    await simulator.emitSystemScan();
  }
  platform.clock.now = Date.now;
  simulator.updateAccessPoint(twin.bssid, {rssi: -42});
});

const openApproachingTwin = chainSteps(
  simulate(({platform}) => {
    platform.clock.now = () => Date.now() - 4 * 3600000;
  }),
  trustNetwork,
  runInBackground(recordApproachingTwin),
  openFinding,
);

// Approves one of the 100 access points that share the office's 32-byte name.
const trustOneOfMany = runInBackground(
  simulate(async ({platform, services}) => {
    await platform.wifi.simulator.emitSystemScan();
    const {accessPoints} = await services.wifi.getLatestSurvey();
    const row = accessPoints.find(({ssid}) => ssid?.length === 32);
    await services.trustedNetworks.trustNetwork({
      ssid: row.ssid,
      accessPoints: [row],
      nearbyAccessPoints: accessPoints,
      link: null,
    });
  }),
);

const turnWifiOff = simulate(({platform}) =>
  platform.localNetwork.simulator.setWifiEnabled(false),
);

const breakAlarm = simulate(async ({platform}) => {
  platform.permissions.simulator.setStatus('notifications', 'blocked');
  await platform.monitorRuntime.simulator.setBatteryRestricted(true);
  await platform.monitorRuntime.simulator.pressPause();
});

const joinSite = site => phone =>
  phone.simulate(
    ({platform}, name) => platform.localNetwork.simulator.joinSite(name),
    site,
  );

const defineState = (name, query, expectedText, ...steps) => ({
  name,
  query,
  expectedText,
  prepare: chainSteps(...steps),
});

const OPEN_TWIN = 'Open twin appears';
const MESH_NODE = 'Harmless new mesh node';

const VERDICT_STATES = [
  ['connected', 'Phone joins the open twin', 'You’re connected to it'],
  ['mismatch', 'Twin with the same security', 'Could be an imitation'],
  ['sign-in', 'Twin with another sign-in', 'different kind of sign-in'],
  ['disguised', 'Twin with an invisible character', 'is disguised as'],
  ['similar', 'Open network with a similar name', 'Look-alike name'],
  ['clone', 'Cloned address on another channel', 'two channels at once'],
  ['downgrade', 'Trusted address loses its password', 'has changed'],
  ['band', 'Trusted address changes band', 'Address on another band'],
  ['gateway', 'Gateway and DNS are redirected', 'routes your traffic'],
  ['mesh', MESH_NODE, 'Could be your own'],
].map(([name, label, expectedText]) =>
  defineState(`alarm-${name}`, {}, expectedText, openAlarm(label)),
);

export default [
  defineState('home-on', CAFE, 'Evil-twin alarm is on', trustNetwork),
  defineState('home-broken', CAFE, 'can’t warn you', trustNetwork, breakAlarm),
  defineState(
    'survey',
    CAFE,
    'You are still on the one you trust',
    raiseAlarm(OPEN_TWIN),
    phone => phone.openTab('Wi-Fi'),
  ),
  defineState(
    'banner',
    CAFE,
    'It has no password',
    trustNetwork,
    triggerEvent(OPEN_TWIN),
  ),

  defineState(
    'sheet',
    {},
    'Same name, different security',
    triggerEvent(OPEN_TWIN),
    openTrustSheet,
  ),
  defineState('sheet-large', OFFICE, 'More alerts are likely', openTrustSheet),
  defineState('sheet-iphone', IPHONE, 'Trust selected', openTrustSheet),

  defineState('tab-empty', CAFE, 'No trusted networks yet', openTrustedTab),
  defineState(
    'tab-wifi-off',
    CAFE,
    'Wi-Fi is off',
    turnWifiOff,
    openTrustedTab,
  ),
  defineState(
    'tab',
    {},
    '1 possible copy',
    trustNetwork,
    joinSite('cafe'),
    raiseAlarm(OPEN_TWIN),
    joinSite('office'),
    openTrustedTab,
  ),
  defineState(
    'tab-obstacles',
    CAFE,
    'Watching is paused',
    trustNetwork,
    breakAlarm,
    openTrustedTab,
  ),

  defineState('network', {}, 'Known access points', trustNetwork, openNetwork),
  defineState(
    'network-iphone',
    IPHONE,
    'Checks the network you join',
    trustNetwork,
    openNetwork,
  ),
  defineState(
    'network-long-name',
    OFFICE,
    'Known access points',
    trustOneOfMany,
    openNetwork,
  ),
  defineState(
    'network-history',
    CAFE,
    'Similar names you allowed',
    openAlarm('Open network with a similar name'),
    pressButton('It’s mine'),
    pressButton('Trust it'),
    pressButton('More actions'),
    pressButton(/^See the trusted network/),
    scrollToText('You trusted this network'),
  ),
  defineState(
    'network-menu',
    {},
    'Add a label',
    trustNetwork,
    openNetwork,
    pressButton(/3e:70/),
  ),
  defineState(
    'network-label',
    {},
    'Label this access point',
    trustNetwork,
    openNetwork,
    pressButton(/3e:70/),
    pressButton('Add a label'),
  ),
  defineState(
    'network-test-blocked',
    {},
    'can’t reach you',
    trustNetwork,
    breakAlarm,
    openNetwork,
    pressButton(/^Send a test alarm/),
  ),
  defineState(
    'network-stop',
    {},
    'Stop trusting this network?',
    trustNetwork,
    openNetwork,
    pressButton('Stop trusting'),
  ),

  defineState(
    'walk-start',
    {},
    'Walk through every room',
    trustNetwork,
    startWalk,
  ),
  defineState(
    'walk-found',
    {},
    'Finish and add 2',
    raiseAlarm(MESH_NODE, 'Twin with the same security', OPEN_TWIN),
    startWalk,
  ),
  defineState(
    'walk-wifi-off',
    {},
    'Wi-Fi is off',
    trustNetwork,
    startWalk,
    turnWifiOff,
  ),

  defineState(
    'alarm-open',
    CAFE,
    'Very likely an imitation',
    openApproachingTwin,
  ),
  ...VERDICT_STATES,
  defineState('alarm-iphone', IPHONE, 'Disconnect now', openAlarm(OPEN_TWIN)),
  defineState(
    'alarm-menu',
    CAFE,
    'Mark resolved',
    openAlarm(OPEN_TWIN),
    pressButton('More actions'),
  ),
  defineState(
    'alarm-ignored',
    CAFE,
    'Reopen',
    openAlarm(OPEN_TWIN),
    pressButton('More actions'),
    pressButton(/^Ignore/),
  ),
  defineState(
    'alarm-approve-conflict',
    CAFE,
    'Trust it anyway',
    openAlarm(OPEN_TWIN),
    pressButton('It’s mine'),
  ),
  defineState(
    'alarm-resolved',
    {},
    'Reopen',
    openAlarm(MESH_NODE),
    pressButton('It’s mine'),
    pressButton('Trust it'),
  ),
  defineState(
    'alarm-long-name',
    OFFICE,
    'has a new access point',
    trustOneOfMany,
    openFinding,
  ),
  defineState(
    'alarm-many',
    OFFICE,
    'other suspects',
    trustOneOfMany,
    openFinding,
    scrollToText('other suspects'),
  ),
  defineState(
    'alarm-approve-many',
    OFFICE,
    'Which are yours?',
    trustOneOfMany,
    openFinding,
    pressButton('It’s mine'),
  ),

  defineState(
    'signal',
    CAFE,
    'Getting stronger',
    openApproachingTwin,
    pressButton(/^Find it by signal/),
  ),
  defineState(
    'signal-wifi-off',
    CAFE,
    'Wi-Fi is off',
    openAlarm(OPEN_TWIN),
    pressButton(/^Find it by signal/),
    turnWifiOff,
  ),
];
