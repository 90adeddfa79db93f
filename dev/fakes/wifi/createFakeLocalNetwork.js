import {createFakeEmitter} from '../createFakeEmitter';
import {getSecurityType} from './capabilities';
import {SITES} from './sites';

const REDACTED_FIELDS = {
  android: {ssid: '<unknown ssid>', bssid: '02:00:00:00:00:00'},
  ios: {ssid: null, bssid: null, securityType: 'unknown'},
};

// iOS omits leading zeros in a BSSID and reports no radio or DHCP details.
const convertToIosLink = link => ({
  ...link,
  bssid: link.bssid?.replace(/\b0(?=[0-9a-f])/g, '') ?? null,
  frequencyMhz: null,
  rssi: null,
  dhcpServer: null,
  isValidated: null,
  hasCaptivePortal: null,
});

/** The phone's Wi-Fi link and connectivity switches. */
export const createFakeLocalNetwork = ({
  scenario,
  environment,
  wifi,
  scanListeners,
  hasLocationAccess,
}) => {
  const linkListeners = createFakeEmitter();
  const isIos = scenario.os === 'ios';

  const buildRadioFields = ({
    capabilities,
    ssid,
    bssid,
    frequencyMhz,
    rssi,
  }) => ({
    ssid,
    bssid,
    frequencyMhz,
    rssi,
    securityType: getSecurityType(capabilities, scenario.os),
  });

  const createLink = accessPoint => ({
    linkId: `link-${++environment.linkCount}`,
    ...buildRadioFields(accessPoint),
    ...SITES[environment.site].addresses,
    isValidated: true,
    hasCaptivePortal: false,
  });

  const createDefaultLink = () =>
    environment.accessPoints.length > 0
      ? createLink(environment.accessPoints[0])
      : null;

  if (environment.isWifiEnabled && environment.linkCount === 0) {
    environment.link = createDefaultLink();
  }

  const getReportedLink = () => {
    if (environment.link === null) {
      return null;
    }
    const link = isIos ? convertToIosLink(environment.link) : environment.link;
    return hasLocationAccess()
      ? link
      : {...link, ...REDACTED_FIELDS[scenario.os]};
  };

  const getNetworkState = async () => ({
    isWifiEnabled: isIos ? null : environment.isWifiEnabled,
    isLocationEnabled: environment.isLocationEnabled,
    isOnline: environment.isOnline,
    isVpnActive: environment.isVpnActive,
    link: getReportedLink(),
  });

  const updateEnvironment = async changes => {
    Object.assign(environment, changes);
    await linkListeners.emit();
  };

  const updateLink = changes =>
    updateEnvironment({link: {...environment.link, ...changes}});

  /** Roams if the name and security match the link's, and otherwise joins. Of clones, the last added wins. */
  const connectTo = bssid => {
    const accessPoint = environment.accessPoints.findLast(
      row => row.bssid === bssid,
    );
    if (!accessPoint) {
      throw new Error(`No simulated access point has the BSSID ${bssid}`);
    }
    const radioFields = buildRadioFields(accessPoint);
    const isRoam =
      environment.link?.ssid === radioFields.ssid &&
      environment.link.securityType === radioFields.securityType;
    return isRoam
      ? updateLink(radioFields)
      : updateEnvironment({link: createLink(accessPoint)});
  };

  const setWifiEnabled = isWifiEnabled =>
    updateEnvironment({
      isWifiEnabled,
      link: isWifiEnabled ? createDefaultLink() : null,
    });

  const joinSite = site => {
    Object.assign(environment, {
      site,
      accessPoints: SITES[site].accessPoints,
      isOnline: true,
    });
    wifi.simulator.clearScanCache();
    return setWifiEnabled(true);
  };

  return {
    getNetworkState,
    subscribeToLinkChanges: linkListeners.subscribe,
    subscribeToScanResults: scanListeners.subscribe,
    simulator: {
      getSite: () => environment.site,
      /** The link before any redaction, or null. */
      getLink: () => environment.link,
      joinSite,
      connectTo,
      updateLink,
      setWifiEnabled,
      disconnect: () => updateEnvironment({link: null}),
      setLocationEnabled: isLocationEnabled =>
        updateEnvironment({isLocationEnabled}),
      setVpnActive: isVpnActive => updateEnvironment({isVpnActive}),
      setOnline: isOnline => updateEnvironment({isOnline}),
    },
  };
};
