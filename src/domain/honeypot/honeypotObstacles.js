import {BACKGROUND_OBSTACLES} from '../monitors/backgroundObstacles';
import {MONITOR_OBSTACLES} from '../monitors/monitorObstacles';
import {OBSTACLES} from '../system/obstacles';

const OPEN_HONEYPOT = {label: 'Open Honeypot', route: {name: 'Honeypot'}};

export const HONEYPOT_OBSTACLES = {
  wifiMissing: {
    ...OBSTACLES.wifiMissing,
    message:
      'Decoys need Wi-Fi, because that is where other devices can reach them.',
  },
  notOnWifi: {
    ...MONITOR_OBSTACLES.notOnWifi,
    message: 'Decoys start by themselves when you join a network.',
  },
  appClosed: {
    code: 'app_closed',
    icon: 'sleep',
    title: 'Picket was closed',
    message: 'On an iPhone, decoys listen only while Picket is open.',
    fix: null,
  },
  noDecoys: {
    code: 'no_decoys',
    icon: 'beehive-off-outline',
    title: 'No decoy is on',
    message: 'Switch on a decoy so that there is something to check.',
    fix: OPEN_HONEYPOT,
  },
  portUnavailable: {
    code: 'port_unavailable',
    icon: 'alert-circle-outline',
    title: 'A decoy couldn’t start',
    message: 'Another app may be using its port.',
    fix: OPEN_HONEYPOT,
  },
};

/** Returns what keeps every decoy closed, or null. */
export const getListeningObstacle = facts => {
  if (!facts.hasWifi) {
    return HONEYPOT_OBSTACLES.wifiMissing;
  }
  if (facts.isPaused) {
    return BACKGROUND_OBSTACLES.paused;
  }
  if (facts.os === 'ios' && !facts.isAppActive) {
    return HONEYPOT_OBSTACLES.appClosed;
  }
  return facts.ip === null ? HONEYPOT_OBSTACLES.notOnWifi : null;
};

/** Lists what keeps the alert of a listening decoy from reaching the user. */
export const getAlertObstacles = facts =>
  [
    facts.os === 'android' &&
      !facts.isPaused &&
      !facts.isServiceRunning &&
      BACKGROUND_OBSTACLES.serviceStopped,
    ...facts.alertObstacles,
  ].filter(Boolean);
