import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {NETWORK_SECTION_IDS} from '../../../src/domain/reports/reportSections';
import {mergeJoinedNetworks} from '../../../src/storage/wifi/mergeJoinedNetworks';
import {createReportHarness} from '../../support/createReportHarness';

const CAFE_BSSID = '3c:84:6a:1f:20:b4';
const SECOND_CAFE_BSSID = '74:83:c2:5e:01:9a';

const limitTo = networkId => ({networkId, sections: NETWORK_SECTION_IDS});

/** Joins a second network whose SSID is also "CafeNet". */
const joinSecondCafeNet = async ({platform: {wifi, localNetwork}}) => {
  wifi.simulator.addAccessPoint({
    ...wifi.simulator.getAccessPoints()[0],
    bssid: SECOND_CAFE_BSSID,
  });
  await localNetwork.simulator.disconnect();
  await localNetwork.simulator.connectTo(SECOND_CAFE_BSSID);
};

describe('after using every tool at home and then grading a café', () => {
  let harness;
  let homeId;
  let cafeId;

  beforeAll(async () => {
    harness = await createReportHarness({scenarioId: 'home'});
    const {services, triggerEvent} = harness;
    await triggerEvent('Trust the connected network');
    await services.monitors.saveMonitor({type: 'guardian', intervalText: '15'});
    homeId = await harness.gradeNetwork();
    await triggerEvent('A risky camera joins');
    await services.sweep.runSweep();
    await services.honeypot.addDecoy('8081');
    await triggerEvent('A device requests a page from a decoy');
    await triggerEvent('Portal without https');
    await services.portal.runCheck();
    await triggerEvent('Open twin appears');
    await harness.recordPersonalResults();
    await harness.joinSite('cafe');
    cafeId = await harness.gradeNetwork();
  });

  afterAll(() => harness.services.lifecycle.stopApp());

  it.each([
    'Maple House',
    '192.168.4.',
    'Family NAS',
    'IP camera is risky',
    'Possible evil twin',
    'New risky device',
    'connected to a decoy',
    'Sign in with care',
  ])('prints "%s" only in the report on home', async text => {
    expect(await harness.getText(limitTo(homeId))).toContain(text);
    expect(await harness.getText(limitTo(cafeId))).not.toContain(text);
  });

  it.each([
    ['audit', 'Developer options'],
    ['traffic', 'Flashlight'],
    ['bluetooth', 'Classic · '],
    ['qr', 'example.test'],
    ['nfc', 'menu.example.com'],
    ['exposure', '@example.com'],
  ])(
    'prints the results of %s only if that section is chosen',
    async (id, text) => {
      const sections = [...NETWORK_SECTION_IDS, id];

      expect(await harness.getText({networkId: cafeId, sections})).toContain(
        text,
      );
      expect(await harness.getText(limitTo(cafeId))).not.toContain(text);
    },
  );

  it('names neighbouring networks only in a report on all networks', async () => {
    expect(await harness.getText()).toContain('Harbour Books');
    expect(await harness.getText(limitTo(cafeId))).not.toContain(
      'Harbour Books',
    );
  });

  it('grades the café by its one medium finding, even with personal sections', async () => {
    expect(await harness.getGrade({networkId: cafeId})).toMatchObject({
      score: 90,
      isPartial: false,
    });
  });
});

it.each(['Lobby camera', CAFE_BSSID])(
  'omits "%s" of another network with the same SSID',
  async text => {
    const harness = await createReportHarness();
    await harness.gradeNetwork();
    await joinSecondCafeNet(harness);
    await harness.services.wifi.runWifiCheck();

    const reportText = await harness.getText(
      limitTo(await harness.getNetworkId()),
    );

    expect(reportText).toContain(SECOND_CAFE_BSSID);
    expect(reportText).not.toContain(text);
  },
);

it('lists a report under its BSSID if another network has the same SSID', async () => {
  const harness = await createReportHarness();
  const networkId = await harness.getNetworkId();
  await joinSecondCafeNet(harness);

  const {networkName} = await harness.generateReport(limitTo(networkId));

  expect(networkName).toBe(`CafeNet (${CAFE_BSSID})`);
});

it('reports an incident without the suspect that was joined as another network', async () => {
  const harness = await createReportHarness();
  await harness.triggerEvent('Trust the connected network');
  await harness.triggerEvent('Open twin appears');
  const networkId = await harness.getNetworkId();
  await joinSecondCafeNet(harness);

  const text = await harness.getText({networkId, sections: ['evilTwin']});

  expect(text).toMatch(/Open copy.*may belong to another network/);
  expect(text).not.toContain(SECOND_CAFE_BSSID);
});

it('includes the records of a network that was merged into the chosen one', async () => {
  const harness = await createReportHarness();
  const sourceId = await harness.gradeNetwork();
  await joinSecondCafeNet(harness);
  const targetId = await harness.getNetworkId();

  await mergeJoinedNetworks(harness.database, {sourceId, targetId});

  expect(await harness.getText(limitTo(targetId))).toContain('Office printer');
});

it('still counts a finding after the phone has left its network', async () => {
  const harness = await createReportHarness();
  const cafeId = await harness.gradeNetwork();

  await harness.joinSite('home');

  expect(await harness.getGrade(limitTo(cafeId))).toMatchObject({score: 90});
});

it('gives no grade to a network that was only joined', async () => {
  const harness = await createReportHarness();
  await harness.gradeNetwork();

  const homeId = await harness.joinSite('home');

  expect(await harness.getGrade(limitTo(homeId))).toBeNull();
});

it('marks the grade as partial without a sweep', async () => {
  const {services, getGrade, getNetworkId} = await createReportHarness();

  await services.wifi.runWifiCheck();

  expect(await getGrade(limitTo(await getNetworkId()))).toMatchObject({
    isPartial: true,
    verdict: 'Not fully checked',
  });
});

it('does not pass an open network that only a system scan saw', async () => {
  const {platform, getGrade, getNetworkId} = await createReportHarness();
  platform.wifi.simulator.updateAccessPoint(CAFE_BSSID, {
    capabilities: CAPABILITIES.open,
  });

  await platform.wifi.simulator.emitSystemScan();

  expect(await getGrade(limitTo(await getNetworkId()))).toBeNull();
});
