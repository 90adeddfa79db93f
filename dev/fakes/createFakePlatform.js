import {createAuditFakes} from './audit/createAuditFakes';
import {createBackgroundFakes} from './background/createBackgroundFakes';
import {createBluetoothFakes} from './bluetooth/createBluetoothFakes';
import {createCoreFakes} from './core/createCoreFakes';
import {createExposureFakes} from './exposure/createExposureFakes';
import {createHoneypotFakes} from './honeypot/createHoneypotFakes';
import {createLibraryFakes} from './library/createLibraryFakes';
import {createNfcFakes} from './nfc/createNfcFakes';
import {createPortalFakes} from './portal/createPortalFakes';
import {createProbeFakes} from './probes/createProbeFakes';
import {createQrFakes} from './qr/createQrFakes';
import {createTrafficFakes} from './traffic/createTrafficFakes';
import {createWifiFakes} from './wifi/createWifiFakes';

// In dependency order: a factory receives the fakes of all earlier ones.
const FAKE_FACTORIES = [
  createCoreFakes,
  createWifiFakes,
  createProbeFakes,
  createAuditFakes,
  createBackgroundFakes,
  createHoneypotFakes,
  createTrafficFakes,
  createQrFakes,
  createNfcFakes,
  createBluetoothFakes,
  createPortalFakes,
  createExposureFakes,
  createLibraryFakes,
];

/**
 * Builds a `platform` whose hardware is simulated. Each fake has the members of
 * its adapter, plus a `simulator` through which tests and the preview control it.
 * @param {object} options
 * @param {object} options.scenario A value of `SCENARIOS`.
 * @param {object} options.sqlJs The initialized sql.js module.
 * @param {object} [options.disk] Plain data that survives a restart; see `exportDisk`.
 * @param {{now: () => number}} [options.clock]
 * @param {(durationMs: number) => Promise<void>} [options.simulateLatency]
 *   Awaited wherever real hardware takes time. By default it resolves at once.
 */
export const createFakePlatform = ({
  scenario,
  sqlJs,
  disk = {},
  clock = {now: () => Date.now()},
  simulateLatency = async () => {},
}) => {
  const platform = {clock};
  const context = {scenario, sqlJs, disk, simulateLatency};
  for (const createFakes of FAKE_FACTORIES) {
    Object.assign(platform, createFakes({...context, ...platform}));
  }

  /** Copies what the phone would keep if the process died now. */
  const exportDisk = () => ({
    ...JSON.parse(JSON.stringify({...disk, databaseFile: null})),
    databaseFile: platform.database.simulator.exportFile(),
  });

  return {...platform, simulator: {scenario, exportDisk}};
};
