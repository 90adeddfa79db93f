import {buildUnbrandedCamera} from '../../../dev/fakes/probes/deviceTemplates';
import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {NETWORK_SECTION_IDS} from '../../../src/domain/reports/reportSections';
import {HOUR_MS} from '../../../src/domain/time/units';
import {deleteAllSurveys} from '../../../src/storage/wifi/wifiSurveyRepository';
import {createReportHarness} from '../../support/createReportHarness';

const JOINED_BSSID = '74:83:c2:5e:01:9a';
const UNJOINED_BSSID = '74:83:c2:5e:01:9b';
const OPEN_TWIN_BSSID = '02:1a:7e:9c:44:01';

let harness;

afterEach(() => harness.services.lifecycle.stopApp());

/** Resolves with the options of a report on the site. */
const surveyFirstSite = async eventLabels => {
  harness = await createReportHarness();
  const {monitors, honeypot} = harness.services;
  await monitors.saveMonitor({type: 'guardian', intervalText: '1440'});
  await honeypot.addDecoy('8081');
  for (const label of eventLabels) {
    await harness.triggerEvent(label);
  }
  const networkId = await harness.gradeNetwork();
  await harness.platform.localNetwork.simulator.disconnect();
  harness.clock.advanceBy(HOUR_MS);
  return {networkId, sections: NETWORK_SECTION_IDS};
};

/** Uses every network tool at an open network with the first site's SSID and subnet. */
const surveySecondSite = async () => {
  const {wifi, localNetwork, probes} = harness.platform;
  const [template] = wifi.simulator.getAccessPoints();
  wifi.simulator.setAccessPoints(
    [JOINED_BSSID, UNJOINED_BSSID].map(bssid => ({
      ...template,
      bssid,
      capabilities: CAPABILITIES.open,
    })),
  );
  probes.simulator.setDevices([
    buildUnbrandedCamera('192.168.1.23', 'Vault camera'),
  ]);
  await localNetwork.simulator.connectTo(JOINED_BSSID);
  await harness.gradeNetwork();
  await harness.triggerEvent('A device requests a page from a decoy');
  await harness.triggerEvent('Portal without https');
  await harness.services.portal.runCheck();
};

it.each([
  ['an untrusted site', []],
  ['a trusted site', ['Trust the connected network']],
  ['a site with a twin', ['Trust the connected network', 'Open twin appears']],
])(
  'reports the same on %s after a visit to the other',
  async (_, eventLabels) => {
    const options = await surveyFirstSite(eventLabels);
    const getBlocks = async () =>
      JSON.parse(
        (await harness.getText(options)).replaceAll(' when the phone left', ''),
      ).blocks;
    const expectedBlocks = await getBlocks();

    await surveySecondSite();

    expect(await getBlocks()).toEqual(expectedBlocks);
  },
);

it('prints nothing of the first site in a report on the second', async () => {
  const options = await surveyFirstSite([
    'Trust the connected network',
    'Harmless new mesh node',
  ]);
  await surveySecondSite();

  const text = await harness.getText({
    ...options,
    networkId: await harness.getNetworkId(),
  });

  expect(text).toContain('Vault camera');
  expect(text).not.toMatch(/Lobby camera|Office printer|3c:84:6a|evil twin of/);
});

it('counts a suspect without naming it once no survey locates it', async () => {
  const options = await surveyFirstSite([
    'Trust the connected network',
    'Open twin appears',
  ]);
  await deleteAllSurveys(harness.database);

  const text = await harness.getText(options);

  expect(text).toContain('Possible evil twin of CafeNet');
  expect(text).not.toContain(OPEN_TWIN_BSSID);
});
