import {
  chainSteps,
  LONG_HOST_NAME,
  openTools,
  pressButton,
  triggerEvent,
} from '../commonSteps';
import {
  ADD_DECOYS,
  addDecoys,
  clearLog,
  CONNECT,
  disableAlerts,
  disableFirstDecoy,
  LISTEN,
  OPEN,
  OPEN_EVENT,
  OPEN_LOG,
  refusePort2323,
  renameSource,
  requestPage,
  submitPort,
  typePort,
} from '../honeypotSteps';

const buildState = (name, steps, expectedText, query) => ({
  name,
  query,
  expectedText,
  prepare: chainSteps(...steps),
});

export default [
  buildState('first-use', OPEN, 'Choose your first decoy'),
  buildState(
    'permission',
    [...OPEN, pressButton(/^Add Port 8080/)],
    'Allow alerts',
    {permissions: 'unanswered'},
  ),
  buildState('listening', LISTEN, 'No connections logged'),
  buildState('alert', [...LISTEN, requestPage], 'A device probed this phone'),
  buildState('connections', CONNECT, 'Who connected'),
  buildState('long-names', [...CONNECT, renameSource], LONG_HOST_NAME, {
    scenario: 'office',
  }),
  buildState(
    'port-busy',
    [
      triggerEvent('Another app takes port 5900'),
      refusePort2323,
      addDecoys(['2222', '2323', '5900']),
      disableFirstDecoy,
      ...LISTEN,
    ],
    'Port busy',
  ),
  buildState(
    'off',
    [addDecoys(['8080']), disableFirstDecoy, ...OPEN],
    'Your decoys',
  ),
  buildState(
    'paused',
    [...LISTEN, triggerEvent('Pause from the notification')],
    'Waiting',
  ),
  buildState('off-wifi', LISTEN, 'Waiting', {scenario: 'airplane'}),
  buildState(
    'service-stopped',
    [...LISTEN, triggerEvent('The system stops the service')],
    'Only while Picket is open',
  ),
  buildState('notifications-blocked', LISTEN, 'Notifications are blocked', {
    scenario: 'denied',
  }),
  buildState(
    'alerts-off',
    [...LISTEN, disableAlerts],
    /alerts are switched off/,
  ),
  buildState('iphone', LISTEN, 'Keep Picket open', {scenario: 'iphone'}),
  buildState('no-hardware', OPEN, /^Decoys need Wi-Fi/, {
    scenario: 'no-hardware',
  }),
  buildState('add', [...LISTEN, pressButton(/^Add port$/)], 'Add a decoy'),
  buildState('add-range', submitPort('80'), /^Choose a port/),
  buildState('add-not-a-number', submitPort('ssh'), /whole number/),
  buildState('add-duplicate', submitPort('8081'), /already a decoy/),
  buildState(
    'add-storage-full',
    [
      ...typePort('9000'),
      triggerEvent('Fill the storage'),
      pressButton('Add decoy'),
    ],
    /^Couldn’t save/,
  ),
  buildState('menu', [...LISTEN, pressButton(/^Port 8081/)], 'Copy address'),
  buildState(
    'delete-decoy',
    [...LISTEN, pressButton(/^Port 8081/), pressButton('Delete decoy')],
    'Delete this decoy?',
  ),
  buildState('log', OPEN_LOG, /GET \/admin/),
  buildState(
    'log-filtered',
    [...CONNECT, pressButton(/^192.168.4.252/)],
    '9,985 times',
  ),
  buildState('log-long-names', [...OPEN_LOG, renameSource], LONG_HOST_NAME, {
    scenario: 'office',
  }),
  buildState(
    'log-empty',
    [...LISTEN, pressButton(/^No connections/)],
    'http://192.168.4.105:8080',
  ),
  buildState(
    'log-not-listening',
    [...LISTEN, pressButton(/^No connections/)],
    'See your decoys',
    {scenario: 'airplane'},
  ),
  buildState(
    'log-clear',
    [...OPEN_LOG, pressButton('Clear log')],
    'Clear the whole log?',
  ),
  buildState('event', OPEN_EVENT, 'It asked for a web page'),
  buildState(
    'event-silent',
    [...OPEN_LOG, pressButton(/Sent nothing/)],
    /^Sweep the network/,
  ),
  buildState(
    'event-burst',
    [...OPEN_LOG, pressButton(/9,985 times/)],
    /in one burst/,
  ),
  buildState(
    'event-delete',
    [...OPEN_EVENT, pressButton('Delete entry')],
    'Delete this entry?',
  ),
  buildState(
    'event-missing',
    [...OPEN_EVENT, clearLog],
    /no longer in the log/,
  ),
  buildState(
    'finding',
    [...OPEN_EVENT, pressButton(/^See the finding/)],
    'Decoy ports',
  ),
  buildState('tool-card', [ADD_DECOYS, openTools], '2 decoys listening'),
];
