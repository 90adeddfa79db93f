import {CAPABILITIES} from '../fakes/wifi/capabilities';

const buildJoinEvent = (label, site) => ({
  label,
  trigger: async ({platform: {localNetwork, wifi}}) => {
    await localNetwork.simulator.joinSite(site);
    await wifi.simulator.emitSystemScan();
  },
});

const buildSecurityEvent = (label, capabilities) => ({
  label,
  trigger: async ({platform: {localNetwork, wifi}}) => {
    const link = localNetwork.simulator.getLink();
    if (link) {
      wifi.simulator.updateAccessPoint(link.bssid, {capabilities});
      await localNetwork.simulator.connectTo(link.bssid);
      await wifi.simulator.emitSystemScan();
    }
  },
});

const buildSwitchEvents = (name, setEnabled) =>
  [false, true].map(isEnabled => ({
    label: `Turn ${name} ${isEnabled ? 'on' : 'off'}`,
    trigger: ({platform}) =>
      setEnabled(platform.localNetwork.simulator, isEnabled),
  }));

export const WIFI_EVENTS = [
  buildJoinEvent('Go home', 'home'),
  buildJoinEvent('Go to the café', 'cafe'),
  buildJoinEvent('Go to the office', 'office'),
  {
    label: 'Leave the network',
    trigger: ({platform}) => platform.localNetwork.simulator.disconnect(),
  },
  ...buildSwitchEvents('Wi-Fi', (simulator, isEnabled) =>
    simulator.setWifiEnabled(isEnabled),
  ),
  ...buildSwitchEvents('location', (simulator, isEnabled) =>
    simulator.setLocationEnabled(isEnabled),
  ),
  {
    label: 'Let the system scan',
    trigger: ({platform}) => platform.wifi.simulator.emitSystemScan(),
  },
  {
    label: 'Throttle every scan',
    trigger: ({platform}) => platform.wifi.simulator.setThrottled(true),
  },
  {
    label: 'Lift the throttle',
    trigger: ({platform}) => platform.wifi.simulator.setThrottled(false),
  },
  buildSecurityEvent('Set the router to open', CAPABILITIES.open),
  buildSecurityEvent('Set the router to WEP', CAPABILITIES.wep),
  buildSecurityEvent('Set the router to WPA2 with WPS', CAPABILITIES.wpa2Wps),
  buildSecurityEvent('Set the router to WPA3', CAPABILITIES.wpa3),
];
