import {readFileSync} from 'node:fs';
import {join} from 'node:path';

import {createManualClock} from '../support/createManualClock';
import {createTestServices} from '../support/createTestServices';

// The fixture is what version 1 left on a phone whose process died during a sweep.
// It never changes: a later migration must make these reads pass.
const FIXTURE_DIRECTORY = join(__dirname, '../fixtures/version1');
const LIMIT = 100;

let services;

beforeAll(async () => {
  ({services} = await createTestServices({
    scenarioId: 'airplane',
    clock: createManualClock(Date.UTC(2027, 0, 8, 22)),
    disk: {
      databaseFile: readFileSync(join(FIXTURE_DIRECTORY, 'picket.sqlite')),
      keyValueEntries: JSON.parse(
        readFileSync(join(FIXTURE_DIRECTORY, 'asyncStorage.json'), 'utf8'),
      ),
    },
  }));
});

afterAll(() => services.lifecycle.stopApp());

it('reads the settings', async () => {
  expect(await services.settings.getSettings()).toMatchObject({
    retentionDays: 180,
    theme: 'dark',
    emailSourceUrl: 'https://breaches.example/email',
  });
});

it('reads the trusted network', async () => {
  expect(await services.trustedNetworks.getTrustedNetworks()).toMatchObject([
    {
      ssid: 'Maple House',
      evilTwinAlarm: true,
      knownBssids: [
        '74:83:c2:51:10:a0',
        '74:83:c2:51:10:a1',
        '74:83:c2:51:3e:70',
      ],
      ipBaseline: {gateways: ['192.168.4.1']},
    },
  ]);
});

it('reads the monitor', async () => {
  expect(await services.monitors.getMonitors()).toMatchObject([
    {
      type: 'guardian',
      intervalMin: 1440,
      enabled: true,
      lastRunAt: Date.UTC(2027, 0, 8, 11, 41),
    },
  ]);
});

it('reads the joined network', async () => {
  expect(await services.reports.getNetworks()).toMatchObject([
    {ssid: 'Maple House', bssids: ['74:83:c2:51:10:a1']},
  ]);
});

it('reads the Wi-Fi survey', async () => {
  const {accessPoints} = await services.wifi.getLatestSurvey();

  expect(accessPoints).toHaveLength(10);
  expect(accessPoints[0]).toMatchObject({
    ssid: 'Maple House',
    bssid: '02:1a:7e:9c:44:01',
    security: 'open',
    channel: 11,
  });
});

it('reads the grade', async () => {
  expect(await services.grades.getRecentGrades(1)).toMatchObject([
    {score: 32, letter: 'F', ssid: 'Maple House'},
  ]);
});

it('reads the findings', async () => {
  const findings = await services.findings.getFindingSummaries({
    status: 'open',
    limit: LIMIT,
  });

  expect(findings.map(({kind, severity}) => [kind, severity])).toEqual([
    ['evil_twin', 'high'],
    ['exposure_email', 'medium'],
    ['portal_http', 'medium'],
    ['honeypot_hit', 'medium'],
    ['host_risky', 'medium'],
    ['audit_developer_options', 'low'],
  ]);
});

it('reads the evil-twin incident', async () => {
  const [{id}] = await services.trustedNetworks.getTrustedNetworks();
  const {evidence} = await services.findings.getFindingBySubject({
    kind: 'evil_twin',
    subject: id,
  });

  expect(evidence.incident.suspects).toMatchObject([
    {bssid: '02:1a:7e:9c:44:01', evidenceTypes: ['unknown_weaker']},
  ]);
});

it('reads an annotated host', async () => {
  const [{id}] = await services.reports.getNetworks();

  expect(
    await services.hosts.findHostByIp({networkId: id, ip: '192.168.4.30'}),
  ).toMatchObject({
    label: 'Lounge TV',
    notes: 'Wired to the mesh node',
    known: true,
    vendor: 'Sony',
    openPorts: [8009, 8443],
  });
});

it('reads the sweeps, with the interrupted one recovered from its snapshot', async () => {
  expect(await services.sweepHistory.getRecentSweeps(LIMIT)).toMatchObject([
    {status: 'failed', hostCount: 13},
    {status: 'done', hostCount: 13},
    {status: 'done', hostCount: 13},
    {status: 'done', hostCount: 13},
    {status: 'done', hostCount: 12, isBaseline: true},
  ]);
});

it('reads the differences of a sweep', async () => {
  const {scanId} = (await services.sweepHistory.getRecentSweeps(LIMIT)).at(-2);
  const {differingHosts} = await services.sweepHistory.getSweepDetails(scanId);

  expect(differingHosts).toMatchObject([
    {ip: '192.168.4.254', openPorts: [23, 80, 445]},
  ]);
});

it('reads the audit', async () => {
  const {device, results} = await services.audit.getLatestAudit();

  expect(device).toBe('Pixel 9 · Android 16');
  expect(results).toContainEqual(
    expect.objectContaining({
      checkId: 'audit_developer_options',
      status: 'warn',
    }),
  );
});

it('reads the Guardian event', async () => {
  expect(await services.guardian.getEvents(LIMIT)).toMatchObject([
    {type: 'new_device', title: 'New risky device: IP camera'},
  ]);
});

it('reads the decoy', async () => {
  const {decoys} = await services.honeypot.getStatus();

  expect(decoys).toMatchObject([{port: 8081, enabled: true}]);
});

it('reads the honeypot event', async () => {
  expect(await services.honeypot.getEvents({limit: LIMIT})).toMatchObject([
    {port: 8081, remoteIp: '192.168.4.30', connectionCount: 1},
  ]);
});

it('reads the capture session', async () => {
  expect(await services.traffic.getSessions(LIMIT)).toMatchObject([
    {state: 'stopped', isBaseline: true, connectionCount: 1},
  ]);
});

it('reads the captured connection', async () => {
  const [{id}] = await services.traffic.getSessions(1);

  expect(
    await services.traffic.getConnections({sessionId: id, limit: LIMIT}),
  ).toMatchObject([
    {
      appLabel: 'Flashlight',
      destIp: '198.51.100.77',
      destPort: 4444,
      flagReasons: ['unusual_port'],
    },
  ]);
});

it('reads the known destinations', async () => {
  expect(await services.traffic.countKnownDestinations()).toBe(1);
});

it('reads the QR code', async () => {
  expect(await services.qr.getRecentReads(LIMIT)).toMatchObject([
    {raw: 'http://example.test/login', warnings: ['not_https']},
  ]);
});

it('reads the NFC tag', async () => {
  const [{id}] = await services.nfc.getRecentReads(1);

  expect(await services.nfc.getRead(id)).toMatchObject({
    uid: '04a25b1ac86e80',
    records: [{decoded: 'https://menu.example.com/table/4'}],
  });
});

it('reads the Bluetooth scan', async () => {
  const {devices} = await services.bluetooth.getLatestScan('classic');

  expect(devices.map(({name}) => name)).toEqual([
    'Kitchen speaker',
    'Living room TV',
    'FRONT-DESK',
    null,
  ]);
});

it('reads the portal check', async () => {
  const [{id}] = await services.portal.getRecentChecks(1);

  expect(await services.portal.getCheck(id)).toMatchObject({
    verdict: 'caution',
    host: 'wifi.cafenet.example',
    trace: {page: {asksForPassword: true}},
  });
});

it('reads the exposure result', async () => {
  expect(await services.exposure.getRecentResults(LIMIT)).toMatchObject([
    {targetLabel: 'b•••@example.com', found: true, breachCount: 3},
  ]);
});

it('reads the report', async () => {
  expect(await services.reports.getReports(LIMIT)).toMatchObject([
    {rangeFrom: Date.UTC(2027, 0, 8), sections: ['honeypot'], pageCount: 2},
  ]);
});

it('reads the downloaded article', async () => {
  expect(await services.library.getArticle('passkeys')).toMatchObject({
    title: 'Sign in with passkeys',
  });
});
