import {SCAN_PROBLEMS} from '../../domain/bluetooth/bluetoothObstacles';
import {createDeviceTable} from '../../domain/bluetooth/createDeviceTable';
import {SECOND_MS} from '../../domain/time/units';
import {createScanWriter} from './createScanWriter';

const PUBLISH_INTERVAL_MS = SECOND_MS;
const SAVE_INTERVAL_MS = 10 * SECOND_MS;
const OUTCOME_STATUSES = {completed: 'done', cancelled: 'cancelled'};

/** Marks the Scan record as failed. The message is a key of `SCAN_PROBLEMS`. */
export class RadioError extends Error {}

/**
 * Collects, publishes and stores devices until the radio stops. `publishScan`
 * receives `{id, type, status, startedAt, updatedAt, devices, problem}`, where
 * `startedAt` is in the future while the scan waits for Android's quota.
 */
export const executeScan = async (
  {radio, database, clock, publishScan},
  {id, type, signal},
) => {
  const table = createDeviceTable(type);
  const saveDevices = createScanWriter({database, clock}, {id, type});
  const startedAt = clock.now() + radio.getStartDelayMs(type);
  const publishStatus = (status, problem = null) =>
    publishScan({
      id,
      type,
      status,
      problem,
      startedAt,
      updatedAt: clock.now(),
      devices: table.listDevices(),
    });

  publishStatus('running');
  const timers = [
    setInterval(() => publishStatus('running'), PUBLISH_INTERVAL_MS),
    // The final save repeats a failed write and reports its error.
    setInterval(
      () => Promise.allSettled([saveDevices(table.listDevices())]),
      SAVE_INTERVAL_MS,
    ),
  ];

  let outcome = 'failed';
  try {
    outcome = await radio.receiveResults({
      type,
      signal,
      onResult: result => table.addResult(result, clock.now()),
    });
  } finally {
    timers.forEach(timer => clearInterval(timer));
    publishStatus(
      OUTCOME_STATUSES[outcome] ?? 'failed',
      SCAN_PROBLEMS[outcome],
    );
    await saveDevices(table.listDevices());
  }
  if (outcome in SCAN_PROBLEMS) {
    throw new RadioError(outcome);
  }
};
