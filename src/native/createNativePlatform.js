import {createAuditAdapters} from './audit/createAuditAdapters';
import {createBackgroundAdapters} from './background/createBackgroundAdapters';
import {createBluetoothAdapters} from './bluetooth/createBluetoothAdapters';
import {createCoreAdapters} from './core/createCoreAdapters';
import {createExposureAdapters} from './exposure/createExposureAdapters';
import {createHoneypotAdapters} from './honeypot/createHoneypotAdapters';
import {createLibraryAdapters} from './library/createLibraryAdapters';
import {createNfcAdapters} from './nfc/createNfcAdapters';
import {createPortalAdapters} from './portal/createPortalAdapters';
import PortalView from './portal/PortalView';
import {createProbeAdapters} from './probes/createProbeAdapters';
import CameraView from './qr/CameraView';
import DatePicker from './reports/DatePicker';
import {createTrafficAdapters} from './traffic/createTrafficAdapters';
import {createWifiAdapters} from './wifi/createWifiAdapters';

/**
 * Builds the `platform` of a phone: the one object through which services reach
 * the device. `views` holds the native components that screens render.
 */
export const createNativePlatform = () => ({
  ...createCoreAdapters(),
  ...createWifiAdapters(),
  ...createProbeAdapters(),
  ...createAuditAdapters(),
  ...createBackgroundAdapters(),
  ...createTrafficAdapters(),
  ...createHoneypotAdapters(),
  ...createNfcAdapters(),
  ...createExposureAdapters(),
  ...createLibraryAdapters(),
  ...createBluetoothAdapters(),
  ...createPortalAdapters(),
  views: {CameraView, DatePicker, PortalView},
});
