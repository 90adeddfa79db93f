import {
  chainSteps,
  pressButton,
  setAppActive,
  runOnPhone,
  triggerEvent,
  trustNetwork,
} from './commonSteps';

export const openTrustedTab = async phone => {
  await phone.openTab('Wi-Fi');
  await phone.openTab('Trusted');
};

// An event in the background raises no banner, which would cover the header.
const runInBackground = (...steps) =>
  chainSteps(setAppActive(false), ...steps, setAppActive(true));

export const raiseAlarm = (...labels) =>
  chainSteps(trustNetwork, runInBackground(...labels.map(triggerEvent)));

export const openFinding = chainSteps(
  phone => phone.openTab('Findings'),
  pressButton(/^Possible evil twin/),
);

export const openAlarm = (...labels) =>
  chainSteps(raiseAlarm(...labels), openFinding);
export const openTrustSheet = chainSteps(
  openTrustedTab,
  pressButton('Trust this network'),
);
export const openNetwork = chainSteps(
  openTrustedTab,
  pressButton(/ · checked|Can’t warn you/),
);
export const startWalk = chainSteps(openNetwork, pressButton('Add by walking'));

// Records 12 minutes of scans, in the last four of which an open twin gets closer.
const recordApproachingTwin = runOnPhone(async ({platform}) => {
  const {simulator} = platform.wifi;
  const twin = {
    ssid: 'CafeNet',
    bssid: '02:1a:7e:9c:44:01',
    capabilities: '[ESS]',
    frequencyMhz: 2462,
  };
  for (let minutesAgo = 12; minutesAgo > 0; minutesAgo--) {
    platform.clock.now = () => Date.now() - minutesAgo * 60000;
    if (minutesAgo <= 4) {
      simulator.removeAccessPoint(twin.bssid);
      simulator.addAccessPoint({...twin, rssi: -46 - 6 * minutesAgo});
    }
    await simulator.emitSystemScan();
  }
  platform.clock.now = Date.now;
  simulator.updateAccessPoint(twin.bssid, {rssi: -42});
});

export const openApproachingTwin = chainSteps(
  runOnPhone(({platform}) => {
    platform.clock.now = () => Date.now() - 4 * 3600000;
  }),
  trustNetwork,
  runInBackground(recordApproachingTwin),
  openFinding,
);

// Approves one of the 100 access points that share the office's 32-byte name.
export const trustOneOfMany = runInBackground(
  runOnPhone(async ({platform, services}) => {
    await platform.wifi.simulator.emitSystemScan();
    const {accessPoints} = await services.wifi.getLatestSurvey();
    const row = accessPoints.find(({ssid}) => ssid?.length === 32);
    await services.trustedNetworks.trustNetwork({
      ssid: row.ssid,
      accessPoints: [row],
      nearbyAccessPoints: accessPoints,
      link: null,
    });
  }),
);

export const turnWifiOff = runOnPhone(({platform}) =>
  platform.localNetwork.simulator.setWifiEnabled(false),
);

export const blockAlarmDelivery = runOnPhone(async ({platform}) => {
  platform.permissions.simulator.setStatus('notifications', 'blocked');
  await platform.monitorRuntime.simulator.setBatteryRestricted(true);
  await platform.monitorRuntime.simulator.pressPause();
});

export const joinSite = site => phone =>
  phone.runOnPhone(
    ({platform}, name) => platform.localNetwork.simulator.joinSite(name),
    site,
  );

export const OPEN_TWIN = 'Open twin appears';
export const MESH_NODE = 'Harmless new mesh node';
