import {INSPECTION_CERTIFICATE} from '../../../dev/fakes/audit/samplePhones';
import {createTestServices} from '../../support/createTestServices';

const createAuditedPhone = async options => {
  const {platform, services} = await createTestServices(options);
  const outcome = await services.audit.runAudit();
  return {services, outcome, simulator: platform.deviceAudit.simulator};
};

const getOpenFindings = services =>
  services.findings.getFindingSummaries({status: 'open', limit: 100});

const getOpenKinds = async services =>
  (await getOpenFindings(services)).map(finding => finding.kind);

describe('findings', () => {
  it.each([
    ['home', ['audit_developer_options']],
    ['cafe', ['audit_developer_options']],
    ['iphone', []],
  ])('gives the %s scenario the findings %j', async (scenarioId, kinds) => {
    const {services} = await createAuditedPhone({scenarioId});

    expect(await getOpenKinds(services)).toEqual(kinds);
  });

  it.each([
    ['audit_screen_lock', {isDeviceSecure: false}],
    ['audit_encryption', {encryptionStatus: 1}],
    ['audit_patch_age', {securityPatch: '2020-01-01'}],
    ['audit_usb_debugging', {usbDebuggingSetting: 1}],
    ['audit_wireless_debugging', {wirelessDebuggingSetting: 1}],
    ['audit_user_certificates', {userCertificates: [INSPECTION_CERTIFICATE]}],
    ['audit_proxy', {proxy: {host: 'proxy.test', port: 3128, pacUrl: ''}}],
  ])('raises %s', async (kind, factChanges) => {
    const {services, simulator} = await createAuditedPhone();
    simulator.updateFacts(factChanges);

    await services.audit.runAudit();

    expect(await getOpenKinds(services)).toContain(kind);
  });

  it('resolves a finding after a passing read', async () => {
    const {services, simulator} = await createAuditedPhone();
    simulator.updateFacts({developerOptionsSetting: 0});

    await services.audit.runAudit();

    expect(await getOpenKinds(services)).toEqual([]);
  });

  it('keeps a finding open after a failed read', async () => {
    const {services, simulator} = await createAuditedPhone();
    simulator.setReadErrors({developerOptionsSetting: 'SecurityException'});

    await services.audit.runAudit();

    expect(await getOpenKinds(services)).toEqual(['audit_developer_options']);
  });

  it('keeps a finding open when API level 37 reports 0', async () => {
    const {services, simulator} = await createAuditedPhone();
    simulator.updateFacts({developerOptionsSetting: 0, apiLevel: 37});

    await services.audit.runAudit();

    expect(await getOpenKinds(services)).toEqual(['audit_developer_options']);
  });

  it('reopens an ignored certificate finding for another certificate', async () => {
    const {services, simulator} = await createAuditedPhone({
      scenarioId: 'office',
    });
    const {id} = (await getOpenFindings(services)).find(
      ({kind}) => kind === 'audit_user_certificates',
    );
    await services.findings.setFindingStatus({id, status: 'ignored'});
    simulator.updateFacts({
      userCertificates: [{...INSPECTION_CERTIFICATE, alias: 'user:2.0'}],
    });

    await services.audit.runAudit();

    expect(await getOpenKinds(services)).toContain('audit_user_certificates');
  });
});

describe('the outcome', () => {
  it('reports an unreadable row as skipped', async () => {
    const {outcome} = await createAuditedPhone({scenarioId: 'office'});

    expect(outcome).toMatchObject({
      status: 'done',
      skippedChecks: [{name: 'Wireless debugging'}],
    });
  });

  it('accounts for a warning in its summary', async () => {
    const {outcome} = await createAuditedPhone({scenarioId: 'cafe'});

    expect(outcome.summary).toBe(
      '12 passed · 1 to review · 1 to check manually',
    );
  });

  it('does not report manual rows as skipped', async () => {
    const {outcome} = await createAuditedPhone({scenarioId: 'iphone'});

    expect(outcome).toEqual({
      status: 'done',
      summary: '3 passed · 8 to check manually',
      skippedChecks: [],
    });
  });

  it('skips only the hardware row when the hardware read rejects', async () => {
    const {platform, services} = await createTestServices();
    jest
      .spyOn(platform.system, 'getHardware')
      .mockRejectedValue(new Error('failed'));

    const {skippedChecks} = await services.audit.runAudit();

    expect(skippedChecks).toMatchObject([{name: 'Hardware'}]);
  });
});

describe('cancellation', () => {
  it('does not wait for a pending read', async () => {
    const {platform, services} = await createTestServices();
    const controller = new AbortController();
    jest.spyOn(platform.deviceAudit, 'readFacts').mockImplementation(() => {
      controller.abort();
      return new Promise(() => {});
    });

    const outcome = await services.audit.runAudit({signal: controller.signal});

    expect(outcome.status).toBe('cancelled');
  });

  it('stores no audit when the app stops during a run', async () => {
    const {services} = await createTestServices();

    await Promise.all([services.audit.runAudit(), services.scans.stop()]);

    expect(await services.audit.getLatestAudit()).toBeNull();
  });
});
