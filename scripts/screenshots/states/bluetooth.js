import {
  CAFE,
  IPHONE,
  pressButton,
  scrollToText,
  triggerEvent,
} from '../commonSteps';

const UNANSWERED = {permissions: 'unanswered'};

const waitForText = text => phone => phone.waitForText(text);
const openClassic = phone => phone.openTab('Classic');
const startScan = pressButton(/^Scan( for devices| again)?$/);
const stopScan = pressButton(/^Stop$/);
const searchFor = text => async phone => {
  await phone.pressButton('Search devices');
  await phone.typeText('Name, address or maker', text);
};

const addSignalHistory = phone =>
  phone.runOnPhone(({platform: {clock, bluetooth}}) => {
    const {now} = clock;
    for (let offsetMs = 0; offsetMs < 90000; offsetMs += 2000) {
      clock.now = () => now() + offsetMs;
      bluetooth.simulator.emitAdvertisements();
    }
  });
const skipOneMinute = phone =>
  phone.runOnPhone(({platform: {clock}}) => {
    const {now} = clock;
    clock.now = () => now() + 60000;
  });
const pauseRadioAfter = durationMs => phone =>
  phone.runOnPhone(
    ({latency}, delayMs) => latency.pauseAfter(delayMs),
    durationMs,
  );
const disableLocation = phone =>
  phone.runOnPhone(({platform}) =>
    platform.localNetwork.simulator.setLocationEnabled(false),
  );
const grantApproximateLocation = phone =>
  phone.runOnPhone(({platform}) => {
    platform.permissions.simulator.setStatus('bluetooth', 'approximate');
  });
const exhaustQuota = async phone => {
  for (let startCount = 0; startCount < 5; startCount++) {
    await startScan(phone);
    await stopScan(phone);
  }
};

const SCAN = [startScan, waitForText('Sort by signal')];
const REMOVE_DEVICES = triggerEvent('All Bluetooth devices leave');
const ADD_MALFORMED = triggerEvent('A malformed advertiser appears');
const HISTORY = [...SCAN, openClassic, ...SCAN, pressButton('Past scans')];
const openDevice = name => [
  ...SCAN,
  addSignalHistory,
  waitForText('Scanning · 1 min'),
  pressButton(name),
];

const buildState = ({steps = [], ...state}) => ({
  ...state,
  prepare: async phone => {
    await phone.openTab('Tools');
    await phone.pressButton(/Bluetooth/);
    for (const runStep of steps) {
      await runStep(phone);
    }
  },
});

export default [
  {name: 'first-use', query: UNANSWERED, expectedText: 'See what’s around you'},
  {
    name: 'permission-prompt',
    query: UNANSWERED,
    steps: [startScan],
    expectedText: 'Allow nearby devices',
  },
  {name: 'denied', query: {scenario: 'denied'}, expectedText: 'Open settings'},
  {
    name: 'approximate',
    steps: [grantApproximateLocation],
    expectedText: 'Picket needs precise location',
  },
  {
    name: 'location-off',
    steps: [disableLocation],
    expectedText: 'Location is off',
  },
  {
    name: 'off',
    query: {scenario: 'airplane'},
    expectedText: 'Bluetooth is off',
  },
  {
    name: 'off-during-scan',
    steps: [...SCAN, triggerEvent('Turn Bluetooth off')],
    expectedText: 'Bluetooth is off',
  },
  {
    name: 'missing',
    query: {scenario: 'no-hardware'},
    expectedText: /without a Bluetooth radio/,
  },
  {
    name: 'error',
    steps: [triggerEvent('Fail the next Bluetooth scan'), startScan],
    expectedText: 'Bluetooth didn’t respond',
  },
  {
    name: 'quota',
    steps: [exhaustQuota, startScan],
    expectedText: 'Android is limiting scans',
  },
  {
    name: 'starting',
    steps: [REMOVE_DEVICES, startScan],
    expectedText: 'Looking for devices',
  },
  {
    name: 'empty',
    steps: [REMOVE_DEVICES, startScan, stopScan],
    expectedText: 'No devices found',
  },
  {name: 'list', query: CAFE, steps: SCAN, expectedText: '8 devices'},
  {
    name: 'list-office',
    query: {scenario: 'office'},
    steps: [ADD_MALFORMED, ...SCAN, stopScan],
    expectedText: /^Scanned/,
  },
  {
    name: 'list-stale',
    steps: [...SCAN, REMOVE_DEVICES, skipOneMinute],
    expectedText: /^Lost$/,
  },
  {
    name: 'list-iphone',
    query: IPHONE,
    steps: SCAN,
    expectedText: 'Trail Watch',
  },
  {
    name: 'search',
    steps: [...SCAN, searchFor('beacon')],
    expectedText: 'All · 2',
  },
  {
    name: 'search-empty',
    steps: [...SCAN, searchFor('toaster')],
    expectedText: 'No matching devices',
  },
  {
    name: 'classic-first-use',
    steps: [openClassic],
    expectedText: 'See what’s open to pairing',
  },
  {
    name: 'classic-stopped',
    steps: [pauseRadioAfter(0), openClassic, startScan, stopScan],
    expectedText: /^Stopped before/,
  },
  {
    name: 'classic-progress',
    steps: [pauseRadioAfter(6000), openClassic, ...SCAN],
    expectedText: '2 devices',
  },
  {
    name: 'classic-results',
    steps: [openClassic, ...SCAN],
    expectedText: /^Scanned/,
  },
  {
    name: 'classic-timeout',
    steps: [
      triggerEvent('Time out the next Classic discovery'),
      openClassic,
      startScan,
    ],
    expectedText: 'The scan didn’t finish',
  },
  {
    name: 'classic-iphone',
    query: IPHONE,
    steps: [openClassic],
    expectedText: 'iPhone doesn’t list Classic devices',
  },
  {
    name: 'device',
    steps: openDevice(/Studio Headphones/),
    expectedText: 'Signal, dBm',
  },
  {
    name: 'device-data',
    steps: [...openDevice(/Studio Headphones/), scrollToText('Fast Pair data')],
    expectedText: 'Bose (0x009E)',
  },
  {name: 'device-ibeacon', steps: openDevice(/e2:6b/), expectedText: 'iBeacon'},
  {
    name: 'device-eddystone',
    steps: openDevice(/Entrance beacon/),
    expectedText: 'Eddystone link',
  },
  {
    name: 'device-tracker',
    query: CAFE,
    steps: openDevice(/Possible tracker/),
    expectedText: 'This may be an item tracker',
  },
  {
    name: 'device-long-name',
    query: IPHONE,
    steps: [ADD_MALFORMED, ...openDevice(/Conference/)],
    expectedText: /^Identifier$/,
  },
  {
    name: 'device-malformed',
    steps: [ADD_MALFORMED, ...SCAN, stopScan, pressButton(/Conference/)],
    expectedText: /broadcast is unreadable/,
  },
  {
    name: 'device-classic',
    steps: [openClassic, ...SCAN, pressButton(/Kitchen speaker/)],
    expectedText: 'Paired with this phone',
  },
  {name: 'history', steps: HISTORY, expectedText: 'Classic · 4 devices'},
  {
    name: 'history-empty',
    steps: [pressButton('Past scans')],
    expectedText: 'No past scans',
  },
  {
    name: 'history-scan',
    steps: [...HISTORY, pressButton(/Low Energy · /)],
    expectedText: 'Scan time',
  },
  {
    name: 'history-delete',
    steps: [...HISTORY, pressButton('Delete scan')],
    expectedText: 'Delete this scan?',
  },
].map(buildState);
