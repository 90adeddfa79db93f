import {
  chainSteps,
  openTools,
  pressButton,
  pressRadio,
  scrollToText,
} from '../commonSteps';

const LONG_SSID = 'Example-Corp-Conference-Floor-12';

// Ends on a second network that is also called CafeNet.
const visitSites = phone =>
  phone.runOnPhone(
    async ({platform: {localNetwork, wifi}, services}, longSsid) => {
      await services.system.requestPermission('location');
      await localNetwork.simulator.joinSite('home');
      await localNetwork.simulator.joinSite('office');
      await localNetwork.simulator.updateLink({ssid: longSsid});
      await localNetwork.simulator.joinSite('cafe');
      const {networkId} = await services.connection.getConnection();
      await services.sweep.grantConsent(networkId);
      await services.sweep.runSweep();
      const bssid = '74:83:c2:5e:01:9a';
      wifi.simulator.addAccessPoint({
        ...wifi.simulator.getAccessPoints()[0],
        bssid,
      });
      await localNetwork.simulator.disconnect();
      await localNetwork.simulator.connectTo(bssid);
    },
    LONG_SSID,
  );

const stallFileWrites = phone =>
  phone.runOnPhone(({platform}) => {
    platform.files.writeFile = () => new Promise(() => {});
  });

const deleteReportFiles = phone =>
  phone.runOnPhone(({platform: {files}}) =>
    files.deletePath(files.dataDirectory),
  );

const OPEN_LIST = [openTools, pressButton(/^Reports/)];
const OPEN_FORM = [...OPEN_LIST, pressButton('New report')];
const OPEN_NETWORKS = [visitSites, ...OPEN_FORM, pressButton(/^All networks/)];
const GENERATE = [
  pressButton('Generate and share'),
  phone => phone.waitForText(/^Reports stay on/),
  phone =>
    phone.page
      .getByText('Generating your report')
      .first()
      .waitFor({state: 'detached'}),
];
const CHOOSE_OFFICE = pressRadio(LONG_SSID);

const buildState = (name, steps, expectedText) => ({
  name,
  expectedText,
  prepare: chainSteps(...steps),
});

export default [
  buildState('empty', OPEN_LIST, 'No reports yet'),
  buildState('form', OPEN_FORM, 'First day'),
  buildState('networks', OPEN_NETWORKS, 'Report on'),
  buildState(
    'form-one-network',
    [...OPEN_NETWORKS, CHOOSE_OFFICE],
    /^Other networks are left out/,
  ),
  buildState(
    'form-sections',
    [...OPEN_NETWORKS, CHOOSE_OFFICE, scrollToText(/^Every report starts/)],
    'Exposure checks',
  ),
  buildState('date-picker', [...OPEN_FORM, pressRadio('Custom')], 'First day'),
  buildState(
    'progress',
    [...OPEN_FORM, stallFileWrites, pressButton('Generate and share')],
    'Saving the PDF',
  ),
  buildState(
    'storage-full',
    [
      ...OPEN_FORM,
      phone => phone.triggerEvent('Fill the storage'),
      pressButton('Generate and share'),
    ],
    /out of storage/,
  ),
  buildState(
    'list',
    [
      ...OPEN_NETWORKS,
      CHOOSE_OFFICE,
      ...GENERATE,
      pressButton('New report'),
      ...GENERATE,
    ],
    'All networks',
  ),
  buildState(
    'delete',
    [...OPEN_FORM, ...GENERATE, pressButton('Delete report')],
    'Delete this report?',
  ),
  buildState(
    'file-missing',
    [
      ...OPEN_FORM,
      ...GENERATE,
      deleteReportFiles,
      pressButton(/^All networks/),
    ],
    'This report’s file is gone',
  ),
  buildState(
    'tool-card',
    [openTools, scrollToText('Reports')],
    'Share results as a PDF',
  ),
];
