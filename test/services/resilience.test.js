import {setImmediate as yieldToEventLoop} from 'node:timers/promises';

import {createManualClock} from '../support/createManualClock';
import {createTestPlatform, startServices} from '../support/createTestServices';
import {
  createConfiguredPhone,
  runWorkflows,
  WORKFLOWS,
} from '../support/workflows';

const WRITE_STATEMENT = /^\s*(INSERT|UPDATE|DELETE|REPLACE)/i;
const WRITE_ERROR = new Error('database or disk is full');

// Left out of the initial disk, so that they have something new to store.
const FIRST_TIME_WORKFLOWS = ['sweep', 'trust', 'alarm'];

// A workflow updates the other columns of these tables. It changes no other stored row.
const STABLE_COLUMNS = {
  audits: 'id, firstCheckedAt',
  findings: 'id, kind, subject, status, createdAt',
  hosts: 'id, networkId, ip, known, label, notes',
  joinedNetworks: 'id, ssid, firstSeenAt',
  knownDestinations: 'destinationKey, firstSeenAt',
  wifiBeacons: 'beaconKey, bssid, ssid, frequencyMhz, capabilities',
};

const queryRows = async ({database}, sql) =>
  (await database.execute(sql, [])).rows;

/** Lists every stored row, AsyncStorage record and file, each as one string. */
const listRecords = async ({platform, services}) => {
  const networks = await services.trustedNetworks.getTrustedNetworks();
  const monitors = await services.monitors.getMonitors();
  const recordsByType = {
    settings: [await services.settings.getSettings()],
    trustedNetworks: networks.map(({id, knownBssids}) => ({id, knownBssids})),
    monitors: monitors.map(({id, enabled}) => ({id, enabled})),
    files: Object.keys(platform.files.simulator.getFiles()),
  };
  const tables = await queryRows(
    platform,
    `SELECT name FROM sqlite_master WHERE type = 'table' AND name NOT LIKE 'sqlite%'`,
  );
  for (const {name} of tables) {
    recordsByType[name] = await queryRows(
      platform,
      `SELECT ${STABLE_COLUMNS[name] ?? '*'} FROM ${name}`,
    );
  }
  return Object.entries(recordsByType).flatMap(([type, records]) =>
    records.map(record => `${type} ${JSON.stringify(record)}`),
  );
};

const listRunningRecords = async ({platform, services}) => [
  ...(await queryRows(
    platform,
    `SELECT kind FROM scans WHERE status = 'running'
     UNION ALL SELECT 'capture' FROM captureSessions WHERE state = 'running'`,
  )),
  ...(await services.monitors.getMonitors()).filter(
    ({status}) => status === 'running',
  ),
];

/** Awaits `beforeWrite`, which may reject, before each SQL, AsyncStorage and file write. */
const interceptWrites = ({database, keyValueStore, files}, beforeWrite) => {
  const interceptMethod = (target, name, isWrite = () => true) => {
    const method = target[name];
    target[name] = async (...args) => {
      if (isWrite(...args)) {
        await beforeWrite();
      }
      return method(...args);
    };
  };
  interceptMethod(database, 'execute', sql => WRITE_STATEMENT.test(sql));
  interceptMethod(keyValueStore, 'setItem');
  interceptMethod(files, 'writeFile');
};

/** Rolls back an open transaction, as both SQLITE_FULL and process death do. */
const takeSnapshot = ({simulator, clock}) => ({
  disk: simulator.exportDisk(),
  time: clock.now(),
});

const startFromSnapshot = async ({disk, time}) => {
  const app = await startServices(
    await createTestPlatform({
      disk: structuredClone(disk),
      clock: createManualClock(time),
    }),
  );
  // Some startup work is not awaited by `startApp`.
  await yieldToEventLoop();
  return app;
};

let initialSnapshot;
let initialRecords;

/**
 * Runs `workflow` and fails its write at `writeIndex`. Resolves with the snapshots
 * `atWrite` and `afterWorkflow`, or with null if `workflow` makes fewer writes.
 */
const runWithFailedWrite = async (workflow, writeIndex) => {
  const app = await startFromSnapshot(initialSnapshot);
  let writeCount = 0;
  let atWrite = null;
  interceptWrites(app.platform, async () => {
    if (writeCount++ === writeIndex) {
      atWrite = takeSnapshot(app.platform);
      throw WRITE_ERROR;
    }
  });

  await workflow(app).catch(error => expect(error).toBe(WRITE_ERROR));
  await yieldToEventLoop();
  const snapshots = atWrite && {
    atWrite,
    afterWorkflow: takeSnapshot(app.platform),
  };
  await app.services.lifecycle.stopApp();
  return snapshots;
};

const inspectAfterRestart = async snapshot => {
  const app = await startFromSnapshot(snapshot);
  const records = new Set(await listRecords(app));
  const runningRecords = await listRunningRecords(app);
  await app.services.lifecycle.stopApp();
  return {
    lostRecords: initialRecords.filter(record => !records.has(record)),
    runningRecords,
  };
};

beforeAll(async () => {
  const app = await createConfiguredPhone();
  await runWorkflows(
    app,
    Object.keys(WORKFLOWS).filter(name => !FIRST_TIME_WORKFLOWS.includes(name)),
  );
  initialRecords = await listRecords(app);
  await app.services.lifecycle.stopApp();
  initialSnapshot = takeSnapshot(app.platform);
});

describe.each(Object.entries(WORKFLOWS))('%s', (_, workflow) => {
  const snapshotsByWriteIndex = [];

  beforeAll(async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    let snapshots = await runWithFailedWrite(workflow, 0);
    while (snapshots !== null) {
      snapshotsByWriteIndex.push(snapshots);
      snapshots = await runWithFailedWrite(
        workflow,
        snapshotsByWriteIndex.length,
      );
    }
    logError.mockRestore();
  });

  it.each([
    ['a failure', 'afterWorkflow'],
    ['process death', 'atWrite'],
  ])('recovers from %s at each write', async (_fault, snapshotName) => {
    expect(snapshotsByWriteIndex.length).toBeGreaterThan(0);
    for (const [writeIndex, snapshots] of snapshotsByWriteIndex.entries()) {
      expect({
        writeIndex,
        ...(await inspectAfterRestart(snapshots[snapshotName])),
      }).toEqual({writeIndex, lostRecords: [], runningRecords: []});
    }
  });
});
