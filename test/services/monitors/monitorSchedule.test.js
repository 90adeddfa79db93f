import {MINUTE_MS} from '../../../src/domain/time/units';
import {createWatchingPhone} from '../../support/createWatchingPhone';

const YEAR_MIN = 365 * 24 * 60;
const DONE_OUTCOME = {status: 'done', summary: 'Checked', skippedChecks: []};

const createPhoneWithAuditMonitor = async () => {
  const phone = await createWatchingPhone();
  const runAudit = jest.spyOn(phone.services.audit, 'runAudit');
  await phone.addMonitor('audit', '1 hour');
  return {...phone, runAudit, monitorId: (await phone.getMonitor('audit')).id};
};

/** Starts a scheduled run whose audit ends only through `finishAudit` or an abort. */
const startPendingRun = phone =>
  new Promise(resolve => {
    phone.runAudit.mockImplementationOnce(
      ({signal}) =>
        new Promise(resolveAudit => {
          signal.addEventListener('abort', () =>
            resolveAudit({status: 'cancelled'}),
          );
          resolve({
            finishAudit: () => {
              resolveAudit(DONE_OUTCOME);
              return completion;
            },
          });
        }),
    );
    const completion = phone.wakeAfterMinutes(0);
  });

describe('the schedule', () => {
  it('runs a new monitor at once and schedules its next run', async () => {
    const phone = await createPhoneWithAuditMonitor();

    await phone.wakeAfterMinutes(0);

    const now = phone.platform.clock.now();
    expect(await phone.getMonitor('audit')).toMatchObject({
      status: 'idle',
      lastRunAt: now,
      nextRunAt: now + 60 * MINUTE_MS,
    });
  });

  it.each([
    ['waits for the next slot', [15, 15, 15], 1],
    ['runs again in the next slot', [15, 15, 15, 15], 2],
    ['accepts a wake-up that is a few seconds early', [59.9], 2],
    ['runs once after the clock jumps forward', [YEAR_MIN, 15, 15], 2],
    ['runs once after the clock is set back', [-YEAR_MIN, 15, 15], 2],
    ['keeps its interval after the clock is set back', [-YEAR_MIN, 60, 60], 4],
  ])('%s', async (name, delaysMin, expectedRunCount) => {
    const phone = await createPhoneWithAuditMonitor();

    for (const minutes of [0, ...delaysMin]) {
      await phone.wakeAfterMinutes(minutes);
    }

    expect(phone.runAudit).toHaveBeenCalledTimes(expectedRunCount);
  });

  it('counts a changed interval from the last run', async () => {
    const phone = await createPhoneWithAuditMonitor();
    await phone.wakeAfterMinutes(0);
    await phone.wakeAfterMinutes(10);

    await phone.services.monitors.saveMonitor({
      type: 'audit',
      intervalText: '30',
    });

    const {lastRunAt, nextRunAt} = await phone.getMonitor('audit');
    expect(nextRunAt - lastRunAt).toBe(30 * MINUTE_MS);
  });

  it('keeps the stored interval if the new one is refused', async () => {
    const phone = await createPhoneWithAuditMonitor();

    await phone.services.monitors.saveMonitor({
      type: 'audit',
      intervalText: '5',
    });

    expect((await phone.getMonitor('audit')).intervalMin).toBe(60);
  });

  it('stores one monitor for two simultaneous additions', async () => {
    const phone = await createWatchingPhone();

    await Promise.all([phone.addMonitor('wifi'), phone.addMonitor('wifi')]);

    expect(await phone.services.monitors.getMonitors()).toHaveLength(1);
  });

  it('does not run a disabled monitor', async () => {
    const phone = await createPhoneWithAuditMonitor();
    await phone.services.monitors.setMonitorEnabled({
      type: 'audit',
      isEnabled: false,
    });

    await phone.wakeAfterMinutes(60);

    expect(phone.runAudit).not.toHaveBeenCalled();
  });

  it('records how late a run started', async () => {
    const phone = await createPhoneWithAuditMonitor();

    await phone.wakeAfterMinutes(180);

    expect((await phone.getMonitor('audit')).lastDelayMs).toBe(180 * MINUTE_MS);
  });

  it('does not count time while the phone was off as a delay', async () => {
    const phone = await createPhoneWithAuditMonitor();
    phone.platform.clock.advanceBy(180 * MINUTE_MS);
    const rebootedPhone = await phone.restartProcess();

    await rebootedPhone.runtime.completeBoot();

    expect(await rebootedPhone.getMonitor('audit')).toMatchObject({
      lastRunAt: phone.platform.clock.now(),
      lastDelayMs: 0,
    });
  });
});

describe('a running monitor', () => {
  it('is joined by "Run now" and by another wake-up', async () => {
    const phone = await createPhoneWithAuditMonitor();
    const {finishAudit} = await startPendingRun(phone);

    const requests = [
      phone.services.monitors.runMonitor(phone.monitorId),
      phone.wakeAfterMinutes(15),
    ];
    await phone.getMonitor('audit');
    await Promise.all([finishAudit(), ...requests]);

    expect(phone.runAudit).toHaveBeenCalledTimes(1);
  });

  it('stays deleted when its run finishes', async () => {
    const phone = await createPhoneWithAuditMonitor();
    const {finishAudit} = await startPendingRun(phone);

    await phone.services.monitors.deleteMonitor(phone.monitorId);
    await finishAudit();

    expect(await phone.services.monitors.getMonitors()).toEqual([]);
  });

  it('becomes an error after process death', async () => {
    const phone = await createPhoneWithAuditMonitor();
    await startPendingRun(phone);

    const restartedPhone = await phone.restartProcess();

    expect((await restartedPhone.getMonitor('audit')).status).toBe('error');
  });

  it('is retried in the next slot after process death', async () => {
    const phone = await createPhoneWithAuditMonitor();
    await startPendingRun(phone);
    const restartedPhone = await phone.restartProcess();

    await restartedPhone.wakeAfterMinutes(60);

    expect(await restartedPhone.getMonitor('audit')).toMatchObject({
      status: 'idle',
      lastOutcome: {status: 'done'},
    });
  });

  it('is interrupted when the system ends the background time', async () => {
    const phone = await createPhoneWithAuditMonitor();
    const {finishAudit} = await startPendingRun(phone);

    await phone.runtime.deliverEvent('timeout');
    await finishAudit();

    expect((await phone.getMonitor('audit')).status).toBe('error');
  });

  it('has stored its outcome by the time the app has stopped', async () => {
    const phone = await createPhoneWithAuditMonitor();
    const {finishAudit} = await startPendingRun(phone);

    await phone.services.lifecycle.stopApp();
    const setItem = jest.spyOn(phone.platform.keyValueStore, 'setItem');
    await finishAudit();

    expect(setItem).not.toHaveBeenCalled();
  });
});

describe('failures', () => {
  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  it('runs the other monitors after one fails', async () => {
    const phone = await createPhoneWithAuditMonitor();
    await phone.addMonitor('wifi');
    jest
      .spyOn(phone.platform.wifi, 'requestScan')
      .mockRejectedValue(new Error('Scan failed'));

    await phone.wakeAfterMinutes(0);

    expect(await phone.services.monitors.getMonitors()).toMatchObject([
      {type: 'wifi', status: 'error'},
      {type: 'audit', lastOutcome: {status: 'done'}},
    ]);
  });

  it('reports a full disk once while the timer keeps firing', async () => {
    const phone = await createPhoneWithAuditMonitor();
    phone.platform.keyValueStore.simulator.setWriteError(new Error('ENOSPC'));

    await phone.services.background.runDueMonitors();
    await phone.services.background.runDueMonitors();

    expect(console.error).toHaveBeenCalledTimes(1);
  });

  it('does not stay running if the outcome cannot be written', async () => {
    const phone = await createPhoneWithAuditMonitor();
    const {finishAudit} = await startPendingRun(phone);

    phone.platform.keyValueStore.simulator.setWriteError(new Error('ENOSPC'));
    await finishAudit();

    expect((await phone.getMonitor('audit')).status).toBe('error');
  });
});
