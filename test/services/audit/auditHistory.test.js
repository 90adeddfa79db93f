import {DAY_MS} from '../../../src/domain/time/units';
import {createManualClock} from '../../support/createManualClock';
import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';

let clock;
let platform;
let audit;
let firstAudit;

const runChangedAudit = () => {
  platform.deviceAudit.simulator.updateFacts({isDeviceSecure: false});
  return audit.runAudit();
};

beforeEach(async () => {
  clock = createManualClock();
  const app = await createTestServices({clock});
  platform = app.platform;
  audit = app.services.audit;
  await audit.runAudit();
  firstAudit = await audit.getLatestAudit();
  clock.advanceBy(DAY_MS);
});

it('only advances the time of an unchanged audit', async () => {
  await audit.runAudit();

  expect(await audit.getRecentAudits(10)).toEqual([
    {...firstAudit, checkedAt: clock.now()},
  ]);
});

it('adds one entry for concurrent runs after a change', async () => {
  await Promise.all([runChangedAudit(), runChangedAudit()]);

  expect(await audit.getRecentAudits(10)).toHaveLength(2);
});

it('keeps the results of an earlier audit', async () => {
  await runChangedAudit();

  const result = await audit.getAuditResult({
    auditId: firstAudit.id,
    checkId: 'audit_screen_lock',
  });

  expect(result.status).toBe('pass');
});

it('keeps the latest audit across a restart', async () => {
  const {services} = await startServices(await restartPlatform(platform));

  expect(await services.audit.getLatestAudit()).toEqual(firstAudit);
});

it('keeps the stored audit when a write fails', async () => {
  platform.database.simulator.limitWrites(0);

  await expect(runChangedAudit()).rejects.toThrow('full');

  expect(await audit.getLatestAudit()).toEqual(firstAudit);
});

it('deletes a single audit', async () => {
  await runChangedAudit();
  const {id} = await audit.getLatestAudit();

  await audit.deleteAudit(id);

  expect(await audit.getRecentAudits(10)).toEqual([firstAudit]);
});

it('purges an audit last checked before the cutoff', async () => {
  await audit.purgeRecordsBefore(clock.now());

  expect(await audit.getLatestAudit()).toBeNull();
});

it('retains an old audit that was confirmed since the cutoff', async () => {
  await audit.runAudit();

  await audit.purgeRecordsBefore(clock.now());

  expect(await audit.getLatestAudit()).toMatchObject({id: firstAudit.id});
});
