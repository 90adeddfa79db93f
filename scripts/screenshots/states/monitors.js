import {DAY_MS} from '../../../src/domain/time/units';
import {
  chainSteps,
  LONG_HOST_NAME,
  openTools,
  pressButton,
  triggerEvent,
  trustNetwork,
} from '../commonSteps';

const openMonitors = chainSteps(openTools, pressButton(/^Monitors/));
const openTimeline = chainSteps(openMonitors, pressButton(/^Timeline/));

const withdrawBackgroundLocation = phone =>
  phone.runOnPhone(({platform}) =>
    platform.permissions.simulator.setStatus(
      'backgroundLocation',
      'requestable',
    ),
  );

const addMonitors = phone =>
  phone.runOnPhone(async ({services}) => {
    for (const type of ['guardian', 'wifi', 'sweep', 'audit']) {
      await services.monitors.setMonitorEnabled({type, isEnabled: true});
    }
    await services.background.runDueMonitors();
  });

const startWatching = chainSteps(trustNetwork, addMonitors);

const startEndlessSweep = phone =>
  phone.runOnPhone(async ({services, latency}) => {
    const monitors = await services.monitors.getMonitors();
    latency.pauseAfter(0);
    services.monitors.runMonitor(
      monitors.find(({type}) => type === 'sweep').id,
    );
  });

const runSweep = phone =>
  phone.runOnPhone(({services}) => services.sweep.runSweep());

const addLongNamedDevice = phone =>
  phone.runOnPhone(
    ({platform}, friendlyName) =>
      platform.probes.simulator.addDevice({
        ip: '192.168.4.201',
        mac: '06:00:00:00:04:c9',
        openPorts: [80],
        upnp: {friendlyName},
      }),
    LONG_HOST_NAME,
  );

const changeDns = phone =>
  phone.runOnPhone(({platform}) =>
    platform.localNetwork.simulator.updateLink({dnsServers: ['203.0.113.53']}),
  );

const joinOpenNetwork = phone =>
  phone.runOnPhone(({platform}) =>
    platform.localNetwork.simulator.updateLink({
      linkId: 'open-link',
      ssid: 'Airport Free Wi-Fi',
      bssid: '02:11:22:33:44:55',
      securityType: 'open',
    }),
  );

const closeApp = phone =>
  phone.runOnPhone(({platform}) =>
    platform.appState.simulator.setActive(false),
  );

const setClockOffset = offsetMs => phone =>
  phone.runOnPhone(({platform}, offset) => {
    platform.clock.now = () => Date.now() + offset;
  }, offsetMs);

const recordChanges = chainSteps(
  closeApp,
  setClockOffset(-DAY_MS),
  addLongNamedDevice,
  triggerEvent('A new device joins'),
  triggerEvent('The printer opens Telnet'),
  runSweep,
  setClockOffset(0),
  changeDns,
  joinOpenNetwork,
);

const openAddSheet = chainSteps(openMonitors, pressButton('Add monitor'));
const openForm = chainSteps(openAddSheet, pressButton(/^Network sweep/));
const interruptAudit = triggerEvent('A monitor is cut off mid-run');
const pauseWatching = triggerEvent('Pause from the notification');

export default [
  {name: 'first-use', prepare: openMonitors, expectedText: 'Add a monitor'},
  {
    name: 'list',
    prepare: chainSteps(
      startWatching,
      interruptAudit,
      openMonitors,
      startEndlessSweep,
    ),
    expectedText: 'Running',
  },
  {
    name: 'paused',
    prepare: chainSteps(startWatching, pauseWatching, openMonitors),
    expectedText: /^Resume$/,
  },
  {
    name: 'service-stopped',
    prepare: chainSteps(
      startWatching,
      triggerEvent('The system stops the service'),
      openMonitors,
    ),
    expectedText: /^Restart$/,
  },
  {
    name: 'overdue',
    prepare: chainSteps(
      startWatching,
      openMonitors,
      triggerEvent('Monitors miss 3 hours'),
    ),
    expectedText: /is overdue|late$/,
  },
  {
    name: 'untrusted',
    query: {scenario: 'cafe'},
    prepare: chainSteps(addMonitors, openMonitors),
    expectedText: 'Skipped',
  },
  {
    name: 'denied',
    query: {scenario: 'denied'},
    prepare: chainSteps(addMonitors, openMonitors),
    expectedText: 'Notifications are blocked',
  },
  {
    name: 'no-hardware',
    query: {scenario: 'no-hardware'},
    prepare: chainSteps(addMonitors, openMonitors),
    expectedText: 'Skipped',
  },
  {
    name: 'iphone',
    query: {scenario: 'iphone'},
    prepare: chainSteps(
      startWatching,
      triggerEvent('Restrict background use'),
      openMonitors,
    ),
    expectedText: 'Checks run only while Picket is open.',
  },
  {
    name: 'background-location',
    prepare: chainSteps(
      withdrawBackgroundLocation,
      startWatching,
      openMonitors,
    ),
    expectedText: 'Wi-Fi checks stop after a restart',
  },
  {
    name: 'add',
    prepare: openAddSheet,
    expectedText: 'What should Picket check?',
  },
  {name: 'form', prepare: openForm, expectedText: 'Check every'},
  {
    name: 'form-error',
    prepare: chainSteps(
      openForm,
      phone => phone.typeText('Check every', '5 min'),
      pressButton(/^Add$/),
    ),
    expectedText: 'Choose 15 minutes or more',
  },
  {
    name: 'detail',
    prepare: chainSteps(
      startWatching,
      openMonitors,
      pressButton(/^Network sweep/),
    ),
    expectedText: 'The last check finished',
  },
  {
    name: 'detail-running',
    prepare: chainSteps(
      startWatching,
      openMonitors,
      pressButton(/^Network sweep/),
      startEndlessSweep,
    ),
    expectedText: 'You can leave this screen.',
  },
  {
    name: 'detail-skipped',
    prepare: chainSteps(
      addMonitors,
      openMonitors,
      pressButton(/^Network sweep/),
    ),
    expectedText: 'On its own, Picket looks for devices',
  },
  {
    name: 'detail-error',
    prepare: chainSteps(
      startWatching,
      interruptAudit,
      openMonitors,
      pressButton(/^Device audit/),
    ),
    expectedText: 'The last check was interrupted',
  },
  {
    name: 'delete',
    prepare: chainSteps(
      startWatching,
      openMonitors,
      pressButton(/^Device audit/),
      pressButton('Delete monitor'),
    ),
    expectedText: 'Delete this monitor?',
  },
  {
    name: 'timeline',
    prepare: chainSteps(startWatching, openTimeline, recordChanges),
    expectedText: 'Network settings changed',
  },
  {
    name: 'timeline-off',
    prepare: openTimeline,
    expectedText: 'Guardian is off',
  },
  {
    name: 'timeline-empty',
    prepare: chainSteps(startWatching, openTimeline),
    expectedText: 'No changes so far',
  },
  {
    name: 'timeline-blocked',
    prepare: chainSteps(addMonitors, openTimeline),
    expectedText: 'Guardian may miss changes',
  },
  {
    name: 'home',
    prepare: chainSteps(startWatching, phone =>
      phone.scrollToText('Guardian is watching'),
    ),
    expectedText: 'Guardian is watching',
  },
  {
    name: 'home-paused',
    prepare: chainSteps(startWatching, pauseWatching, phone =>
      phone.scrollToText('Guardian is paused'),
    ),
    expectedText: 'Guardian is paused',
  },
  {
    name: 'tool-card',
    prepare: chainSteps(startWatching, openTools),
    expectedText: 'Next in 15 min',
  },
];
