import {describeError} from '../domain/system/describeError';
import {createDatabase} from '../storage/createDatabase';
import {createAuditServices} from './audit/createAuditServices';
import {createBackgroundServices} from './background/createBackgroundServices';
import {createBluetoothServices} from './bluetooth/createBluetoothServices';
import {createCoreServices} from './core/createCoreServices';
import {createLifecycleService} from './createLifecycleService';
import {createDataServices} from './data/createDataServices';
import {createEvilTwinServices} from './evilTwin/createEvilTwinServices';
import {createExposureServices} from './exposure/createExposureServices';
import {createGradeServices} from './grade/createGradeServices';
import {createHoneypotServices} from './honeypot/createHoneypotServices';
import {createNfcServices} from './nfc/createNfcServices';
import {createPortalServices} from './portal/createPortalServices';
import {createQrServices} from './qr/createQrServices';
import {createReportServices} from './reports/createReportServices';
import {createSweepServices} from './sweep/createSweepServices';
import {createTrafficServices} from './traffic/createTrafficServices';
import {createWifiServices} from './wifi/createWifiServices';

// In dependency order: a factory receives the services of all earlier ones.
const SERVICE_FACTORIES = [
  createCoreServices,
  createEvilTwinServices,
  createWifiServices,
  createSweepServices,
  createAuditServices,
  createGradeServices,
  createHoneypotServices,
  createTrafficServices,
  createQrServices,
  createNfcServices,
  createBluetoothServices,
  createPortalServices,
  createExposureServices,
  createReportServices,
  createDataServices,
  createBackgroundServices,
];

/**
 * Builds every service over one `platform` (see docs/architecture.md).
 * @param {object} options
 * @param {object} options.platform
 * @param {(recordTypes: string[]) => void} options.onRecordsChanged Called after a write.
 * @param {(topic: string, state: ?object) => void} options.onProgress
 *   Receives live state, such as a sweep's progress. The store freezes `state`.
 */
export const createServices = ({platform, onRecordsChanged, onProgress}) => {
  const database = createDatabase(platform.database);
  const services = {};
  const getServices = () => Object.values(services);
  services.lifecycle = createLifecycleService({
    database,
    getServices,
    beforeOpen: () => services.erasure.finishPendingErasure(),
  });

  /** Handles the rejection of work that an event started and no caller awaits. */
  const reportError = error => {
    console.error(error);
    if (platform.appState.isActive()) {
      onProgress('banner', {
        category: 'error',
        title: 'A check couldn’t finish',
        body: describeError(error),
      });
    }
  };

  const context = {
    platform,
    database,
    clock: platform.clock,
    onRecordsChanged,
    onProgress,
    reportError,
    getServices,
    // The background service is built last, so earlier ones reach it by callback.
    onWatchersChanged: () => services.background.syncRuntime(),
  };
  for (const createFeatureServices of SERVICE_FACTORIES) {
    Object.assign(services, createFeatureServices({...context, ...services}));
  }
  return services;
};
