import {CAFE_DEVICES} from './cafeDevices';
import {createFakeProbeSession} from './createFakeProbeSession';
import {HOME_DEVICES} from './homeDevices';
import {buildOfficeDevices} from './officeDevices';

const OFFICE_DEVICE_COUNT = 250;

const indexByIp = devices =>
  new Map(devices.map(device => [device.ip, device]));

/**
 * Simulates the devices on each site's LAN. A device is `{ip, mac, openPorts,
 * answersPing, dropsTcp, netbiosName, mdns, upnp, banners}`; only `ip` is required.
 */
export const createProbeFakes = ({scenario, localNetwork, simulateLatency}) => {
  const devicesBySite = {
    home: indexByIp(HOME_DEVICES),
    cafe: indexByIp(CAFE_DEVICES),
    office: indexByIp(buildOfficeDevices(OFFICE_DEVICE_COUNT)),
  };
  const conditions = {
    hasClientIsolation: false,
    hasProxyArp: false,
    isArpTableReadable: false,
    isLocalNetworkDenied: false,
    isVpnBlocking: false,
  };

  const getSite = () => localNetwork.simulator.getSite() ?? scenario.site;
  const getSiteDevices = () => devicesBySite[getSite()];
  const listSiteDevices = () => [...getSiteDevices().values()];

  const getReachableDevices = () => {
    if (!conditions.hasClientIsolation) {
      return getSiteDevices();
    }
    const gatewayIp = localNetwork.simulator.getLink()?.gateway;
    return indexByIp(listSiteDevices().filter(({ip}) => ip === gatewayIp));
  };

  const addDevice = device => {
    getSiteDevices().set(device.ip, device);
  };

  const removeDevice = ip => {
    getSiteDevices().delete(ip);
  };

  const createSetter = conditionName => value => {
    conditions[conditionName] = value;
  };

  return {
    probes: {
      createSession: () =>
        createFakeProbeSession({
          os: scenario.os,
          conditions,
          getDevices: getReachableDevices,
          simulateLatency,
        }),
      simulator: {
        getDevices: listSiteDevices,
        setDevices: devices => {
          devicesBySite[getSite()] = indexByIp(devices);
        },
        addDevice,
        removeDevice,
        updateDevice: (ip, changes) => {
          const device = getSiteDevices().get(ip);
          removeDevice(ip);
          addDevice({...device, ip, ...changes});
        },
        setClientIsolation: createSetter('hasClientIsolation'),
        setProxyArp: createSetter('hasProxyArp'),
        setArpTableReadable: createSetter('isArpTableReadable'),
        setLocalNetworkDenied: createSetter('isLocalNetworkDenied'),
        setVpnBlocking: createSetter('isVpnBlocking'),
      },
    },
  };
};
