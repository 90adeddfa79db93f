import {createLan} from '../../scripts/lan/createLan';
import {createLanPlatform, startLanProbes} from '../../scripts/lan/lanPlatform';
import {addSweepHosts} from '../../scripts/lan/sweepHosts';
import {startServices} from '../support/createTestServices';

let lan;
let expectedHosts;
let services;
let grade;
let hosts;

const findHost = name => hosts.find(({ip}) => ip === lan.getHost(name).ip);

beforeAll(async () => {
  lan = await createLan();
  expectedHosts = await addSweepHosts(lan);
  const probes = await startLanProbes(lan);
  ({services} = await startServices(await createLanPlatform(lan, {probes})));
  const {networkId} = await services.connection.getConnection();
  await services.sweep.grantConsent(networkId);

  grade = await services.grades.runGrade();

  hosts = await services.hosts.getNetworkHosts(networkId);
  process.stdout.write(
    `Test LAN: grade ${grade.letter}, score ${grade.score}, ${hosts.length} hosts\n`,
  );
});

afterAll(() => lan.destroy());

it('completes the sweep as part of the grade', () => {
  expect(grade.completedChecks.map(({checkId}) => checkId)).toContain('sweep');
});

it('finds every host with exactly its open ports', () => {
  expect(new Map(hosts.map(({ip, openPorts}) => [ip, openPorts]))).toEqual(
    new Map(expectedHosts.map(({ip, ports}) => [ip, ports])),
  );
});

it.each([
  [
    'avahi',
    'printer',
    {
      hostname: 'printer',
      friendlyName: 'Lab printer',
      vendor: 'Brother',
      model: 'HL-L2350DW',
      deviceType: 'printer',
    },
  ],
  ['nmbd', 'files', {hostname: 'LAB-FILES'}],
  ['minidlna', 'media', {friendlyName: 'Lab media', deviceType: 'storage'}],
  ['an FTP banner', 'camera', {bannerVendor: 'Axis', deviceType: 'camera'}],
])('identifies the host that answers with %s', (_, name, expected) => {
  expect(findHost(name)).toMatchObject(expected);
});

it.each([
  ['ping-only-1', 'icmp'],
  ['mdns-only', 'mdns'],
  ['netbios-only', 'netbios'],
  ['arp-only', 'arp'],
])('finds %s through %s', (name, expectedMethod) => {
  expect(findHost(name).methods).toContain(expectedMethod);
});

it('counts the host that listens on 23 and 445 against the grade', async () => {
  const finding = await services.findings.getFindingBySubject({
    kind: 'host_risky',
    subject: findHost('legacy').id,
  });

  expect(grade.findingIds).toContain(finding.id);
});
