import {
  CAFE,
  chainSteps,
  defineState,
  IPHONE,
  OFFICE,
  pressButton,
  scrollToText,
  runOnPhone,
  triggerEvent,
  trustNetwork,
} from '../commonSteps';
import {
  MESH_NODE,
  OPEN_TWIN,
  openAlarm,
  openApproachingTwin,
  openFinding,
  openTrustedTab,
  trustOneOfMany,
  turnWifiOff,
} from '../evilTwinSteps';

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
  defineState(name, {}, expectedText, openAlarm(label)),
);

// The detector rejects after it has notified, and the scan event would log that.
const detectTwinOnFullDisk = runOnPhone(async ({platform, services}) => {
  const {elapsedRealtimeMs, rows} = await platform.wifi.getScanResults();
  const twin = {...rows[0], bssid: '02:1a:7e:9c:44:01', capabilities: '[ESS]'};
  platform.database.simulator.limitWrites(0);
  await Promise.allSettled([
    services.wifi.processWifiScan({elapsedRealtimeMs, rows: [twin]}),
  ]);
});

const throttleScans = runOnPhone(({platform}) =>
  platform.wifi.simulator.setThrottled(true),
);

const removeTwinAndReadings = chainSteps(
  triggerEvent('Remove all twins'),
  runOnPhone(({services}) => services.wifi.deleteAllSurveys()),
);

export default [
  defineState('open', CAFE, 'Very likely an imitation', openApproachingTwin),
  ...VERDICT_STATES,
  defineState('iphone', IPHONE, 'Disconnect now', openAlarm(OPEN_TWIN)),
  defineState(
    'menu',
    CAFE,
    'Mark resolved',
    openAlarm(OPEN_TWIN),
    pressButton('More actions'),
  ),
  defineState(
    'ignored',
    CAFE,
    'Reopen',
    openAlarm(OPEN_TWIN),
    pressButton('More actions'),
    pressButton(/^Ignore/),
  ),
  defineState(
    'approve-conflict',
    CAFE,
    'Trust it anyway',
    openAlarm(OPEN_TWIN),
    pressButton('It’s mine'),
  ),
  defineState(
    'resolved',
    {},
    'Review what you trust',
    openAlarm(MESH_NODE),
    pressButton('It’s mine'),
    pressButton('Trust it'),
  ),
  defineState(
    'long-name',
    OFFICE,
    'has a new access point',
    trustOneOfMany,
    openFinding,
  ),
  defineState(
    'many',
    OFFICE,
    'other suspects',
    trustOneOfMany,
    openFinding,
    scrollToText('other suspects'),
  ),
  defineState(
    'approve-many',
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
  defineState(
    'signal-throttled',
    CAFE,
    'Android is limiting scans',
    throttleScans,
    openAlarm(OPEN_TWIN),
    pressButton(/^Find it by signal/),
  ),
  defineState(
    'signal-none',
    CAFE,
    'Not in range',
    openAlarm(OPEN_TWIN),
    removeTwinAndReadings,
    pressButton(/^Find it by signal/),
  ),
  defineState(
    'disk-full',
    CAFE,
    'couldn’t save the details',
    trustNetwork,
    openTrustedTab,
    detectTwinOnFullDisk,
  ),
];
