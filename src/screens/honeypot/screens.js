import HoneypotEventScreen from './HoneypotEventScreen';
import HoneypotLogScreen from './HoneypotLogScreen';
import HoneypotScreen from './HoneypotScreen';

export const HONEYPOT_SCREENS = {
  Honeypot: HoneypotScreen,
  HoneypotLog: HoneypotLogScreen,
  HoneypotEvent: HoneypotEventScreen,
};
