import {buildDetection} from '../../support/buildDetection';
import {createTestServices} from '../../support/createTestServices';

const createCafeServices = async options => {
  const app = await createTestServices({scenarioId: 'cafe', ...options});
  const {networkId} = await app.services.connection.getConnection();
  await app.services.sweep.grantConsent(networkId);
  return app;
};

const createGradedServices = async () => {
  const app = await createCafeServices();
  await app.services.grades.runGrade();
  return app;
};

const listCompletedChecks = grade =>
  grade.completedChecks.map(check => check.checkId);

describe('a run', () => {
  it('completes the audit, the Wi-Fi check and the sweep', async () => {
    const {services} = await createCafeServices();

    const grade = await services.grades.runGrade();

    expect(listCompletedChecks(grade)).toEqual(['audit', 'wifi', 'sweep']);
    expect(grade.skippedChecks).toEqual([]);
  });

  it('deducts for a risky camera and for developer options', async () => {
    const {services} = await createCafeServices();

    expect(await services.grades.runGrade()).toMatchObject({
      score: 87,
      letter: 'B',
    });
  });

  it('completes only the audit in airplane mode', async () => {
    const {services} = await createTestServices({scenarioId: 'airplane'});

    await services.grades.runGrade();

    expect(await services.grades.getCurrentGrade()).toMatchObject({
      isPartial: true,
      completedChecks: [{checkId: 'audit'}],
    });
  });

  it('lists a check that rejects as skipped', async () => {
    const {services} = await createCafeServices();
    jest
      .spyOn(services.sweep, 'runSweep')
      .mockRejectedValue(new Error('EMFILE'));

    const grade = await services.grades.runGrade();

    expect(grade.skippedChecks).toMatchObject([
      {name: 'Devices around you', obstacle: {code: 'check_failed'}},
    ]);
  });

  it('stores no grade when cancelled', async () => {
    const {services} = await createCafeServices();

    await Promise.all([
      services.grades.runGrade(),
      services.grades.cancelGrade(),
    ]);

    expect(await services.grades.getCurrentGrade()).toBeNull();
  });

  it('stores one grade when its checks change the findings', async () => {
    const {platform, services} = await createGradedServices();
    platform.deviceAudit.simulator.updateFacts({isDeviceSecure: false});

    await services.grades.runGrade();

    expect(await services.grades.getRecentGrades(10)).toMatchObject([
      {score: 62},
      {score: 87},
    ]);
  });

  it('stores one grade when started twice', async () => {
    const {services} = await createCafeServices();

    await Promise.all([services.grades.runGrade(), services.grades.runGrade()]);

    expect(await services.grades.getRecentGrades(10)).toHaveLength(1);
  });
});

describe('the current grade', () => {
  const HIGH_DETECTION = buildDetection({kind: 'audit_screen_lock'});

  it('is not created by a finding alone', async () => {
    const {services} = await createTestServices();

    await services.findings.recordFindings({detected: [HIGH_DETECTION]});

    expect(await services.grades.getCurrentGrade()).toBeNull();
  });

  it('drops when a finding opens', async () => {
    const {services} = await createGradedServices();

    await services.findings.recordFindings({detected: [HIGH_DETECTION]});

    expect((await services.grades.getCurrentGrade()).score).toBe(62);
  });

  it('recovers when that finding is ignored', async () => {
    const {services} = await createGradedServices();
    const [{finding}] = await services.findings.recordFindings({
      detected: [HIGH_DETECTION],
    });

    await services.findings.setFindingStatus({
      id: finding.id,
      status: 'ignored',
    });

    expect((await services.grades.getCurrentGrade()).score).toBe(87);
  });

  it('is not stored again when a check repeats its findings', async () => {
    const {services} = await createGradedServices();

    await services.audit.runAudit();

    expect(await services.grades.getRecentGrades(10)).toHaveLength(1);
  });

  it('becomes partial on another network', async () => {
    const {platform, services} = await createGradedServices();

    await platform.localNetwork.simulator.joinSite('home');

    expect((await services.grades.getCurrentGrade()).isPartial).toBe(true);
  });
});

describe('after the phone leaves a network with a finding and returns', () => {
  const returnToCafe = async () => {
    const {platform, services} = await createGradedServices();
    await platform.localNetwork.simulator.joinSite('home');
    await platform.localNetwork.simulator.joinSite('cafe');
    return services;
  };

  it('the grade is partial', async () => {
    const {grades} = await returnToCafe();

    expect((await grades.getCurrentGrade()).isPartial).toBe(true);
  });

  it('a sweep restores the grade', async () => {
    const {grades, sweep} = await returnToCafe();

    await sweep.runSweep();

    expect(await grades.getCurrentGrade()).toMatchObject({
      score: 87,
      isPartial: false,
    });
  });
});
