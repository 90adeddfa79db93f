import {DAY_MS} from '../../../src/domain/time/units';
import {mergeJoinedNetworks} from '../../../src/storage/wifi/mergeJoinedNetworks';
import {buildDetection} from '../../support/buildDetection';
import {createReportHarness} from '../../support/createReportHarness';
import {trustCurrentNetwork} from '../../support/createWatchingPhone';
import {countRows, readDiskText} from '../../support/readDisk';

const joinCafe = async () => {
  const phone = await createReportHarness({scenarioId: 'cafe'});
  return {...phone, networkId: await phone.getNetworkId()};
};

/** Resolves with the SSIDs of the joined networks that remain. */
const purgeAfterDays = async ({clock, services}, dayCount) => {
  clock.advanceBy(dayCount * DAY_MS);
  await services.retention.purgeIfDue();
  return (await services.reports.getNetworks()).map(({ssid}) => ssid);
};

const leaveNetwork = ({platform}) =>
  platform.localNetwork.simulator.disconnect();

it.each([
  [90, ['CafeNet']],
  [91, []],
])(
  'lists, %d days after a visit, the networks %j',
  async (dayCount, expectedSsids) => {
    const phone = await joinCafe();
    await leaveNetwork(phone);

    expect(await purgeAfterDays(phone, dayCount)).toEqual(expectedSsids);
  },
);

it('leaves neither the SSID nor the BSSID of a surveyed network on the disk', async () => {
  const phone = await joinCafe();
  await phone.services.wifi.runWifiCheck();
  await leaveNetwork(phone);

  await purgeAfterDays(phone, 91);

  expect(readDiskText(phone.platform)).not.toMatch(/cafenet|3c:84:6a:1f:20:b4/);
});

it('deletes the sweep consent with its network', async () => {
  const phone = await joinCafe();
  await phone.services.sweep.grantConsent(phone.networkId);
  await leaveNetwork(phone);

  await purgeAfterDays(phone, 91);

  expect(await countRows(phone.platform, 'sweepConsents')).toBe(0);
});

it('keeps the connected network', async () => {
  expect(await purgeAfterDays(await joinCafe(), 91)).toEqual(['CafeNet']);
});

it.each([
  ['is trusted', ({services}) => trustCurrentNetwork(services)],
  ['has hosts', phone => phone.gradeNetwork()],
  [
    'has a finding',
    ({services, networkId}) =>
      services.findings.recordFindings({
        detected: [buildDetection({networkId})],
      }),
  ],
])('keeps a network that %s', async (_, addReference) => {
  const phone = await joinCafe();
  await addReference(phone);
  await leaveNetwork(phone);

  expect(await purgeAfterDays(phone, 91)).toEqual(['CafeNet']);
});

it('keeps a network while a finding refers to one that was merged into it', async () => {
  const phone = await joinCafe();
  const sourceId = phone.networkId;
  await phone.services.findings.recordFindings({
    detected: [buildDetection({networkId: sourceId})],
  });
  const targetId = await phone.joinSite('home');
  await mergeJoinedNetworks(phone.database, {sourceId, targetId});
  await leaveNetwork(phone);

  expect(await purgeAfterDays(phone, 91)).toEqual(['Maple House']);
});
