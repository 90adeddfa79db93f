import {AUDIT_EVENTS} from './auditEvents';
import {BACKGROUND_EVENTS} from './backgroundEvents';
import {BLUETOOTH_EVENTS} from './bluetoothEvents';
import {EVIL_TWIN_EVENTS} from './evilTwinEvents';
import {EXPOSURE_EVENTS} from './exposureEvents';
import {HONEYPOT_EVENTS} from './honeypotEvents';
import {LIBRARY_EVENTS} from './libraryEvents';
import {NFC_EVENTS} from './nfcEvents';
import {PORTAL_EVENTS} from './portalEvents';
import {QR_EVENTS} from './qrEvents';
import {STORAGE_EVENTS} from './storageEvents';
import {SWEEP_EVENTS} from './sweepEvents';
import {TRAFFIC_EVENTS} from './trafficEvents';
import {WIFI_EVENTS} from './wifiEvents';

/** The preview panel's buttons by heading. Each event is `{label, trigger({platform, services})}`. */
export const EVENT_GROUPS = {
  'Evil twin': EVIL_TWIN_EVENTS,
  'Wi-Fi': WIFI_EVENTS,
  Network: SWEEP_EVENTS,
  'Phone settings': AUDIT_EVENTS,
  Background: BACKGROUND_EVENTS,
  Honeypot: HONEYPOT_EVENTS,
  Traffic: TRAFFIC_EVENTS,
  'QR codes': QR_EVENTS,
  'NFC tags': NFC_EVENTS,
  Bluetooth: BLUETOOTH_EVENTS,
  'Captive portal': PORTAL_EVENTS,
  'Breach source': EXPOSURE_EVENTS,
  'Article source': LIBRARY_EVENTS,
  Storage: STORAGE_EVENTS,
};
