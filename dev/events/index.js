import {AUDIT_EVENTS} from './auditEvents';
import {BACKGROUND_EVENTS} from './backgroundEvents';
import {EVIL_TWIN_EVENTS} from './evilTwinEvents';
import {STORAGE_EVENTS} from './storageEvents';
import {SWEEP_EVENTS} from './sweepEvents';
import {WIFI_EVENTS} from './wifiEvents';

/** The preview panel's buttons by heading. Each event is `{label, trigger({platform, services})}`. */
export const EVENT_GROUPS = {
  'Evil twin': EVIL_TWIN_EVENTS,
  'Wi-Fi': WIFI_EVENTS,
  Network: SWEEP_EVENTS,
  'Phone settings': AUDIT_EVENTS,
  Background: BACKGROUND_EVENTS,
  Storage: STORAGE_EVENTS,
};
