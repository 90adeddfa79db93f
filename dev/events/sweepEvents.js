import {
  getSweepRange,
  listRangeAddresses,
} from '../../src/domain/network/getSweepRange';
import {
  buildAppleDevice,
  buildUnbrandedCamera,
} from '../fakes/probes/deviceTemplates';

const TELNET_PORT = 23;

const addAtFreeAddress = ({localNetwork, probes}, buildDevice) => {
  const link = localNetwork.simulator.getLink();
  if (!link) {
    return;
  }
  const usedIps = [link.ip, ...probes.simulator.getDevices().map(({ip}) => ip)];
  const freeIp = listRangeAddresses(getSweepRange(link)).findLast(
    ip => !usedIps.includes(ip),
  );
  probes.simulator.addDevice(buildDevice(freeIp));
};

const openTelnetOnPrinter = ({simulator}) => {
  const printer = simulator
    .getDevices()
    .find(({openPorts}) => openPorts?.includes(631));
  if (printer) {
    simulator.updateDevice(printer.ip, {
      openPorts: [TELNET_PORT, ...printer.openPorts],
    });
  }
};

const setVpnBlocking = ({localNetwork, probes}, isBlocking) => {
  probes.simulator.setVpnBlocking(isBlocking);
  return localNetwork.simulator.setVpnActive(isBlocking);
};

export const SWEEP_EVENTS = [
  {
    label: 'A new device joins',
    trigger: ({platform}) =>
      addAtFreeAddress(platform, ip =>
        buildAppleDevice(ip, `iPhone ${ip.split('.').pop()}`, 'iPhone16,1'),
      ),
  },
  {
    label: 'A risky camera joins',
    trigger: ({platform}) =>
      addAtFreeAddress(platform, ip => buildUnbrandedCamera(ip, 'IP camera')),
  },
  {
    label: 'The printer opens Telnet',
    trigger: ({platform}) => openTelnetOnPrinter(platform.probes),
  },
  {
    label: 'A device leaves',
    trigger: ({platform: {probes}}) =>
      probes.simulator.removeDevice(probes.simulator.getDevices().at(-1)?.ip),
  },
  {
    label: 'Reveal MAC addresses (Android 9)',
    trigger: ({platform}) =>
      platform.probes.simulator.setArpTableReadable(true),
  },
  {
    label: 'Hide MAC addresses',
    trigger: ({platform}) =>
      platform.probes.simulator.setArpTableReadable(false),
  },
  {
    label: 'Isolate Wi-Fi clients',
    trigger: ({platform}) => platform.probes.simulator.setClientIsolation(true),
  },
  {
    label: 'A VPN blocks the local network',
    trigger: ({platform}) => setVpnBlocking(platform, true),
  },
  {
    label: 'Deny local network access (iOS)',
    trigger: ({platform}) =>
      platform.probes.simulator.setLocalNetworkDenied(true),
  },
  {
    label: 'Unblock the local network',
    trigger: ({platform}) => {
      platform.probes.simulator.setClientIsolation(false);
      platform.probes.simulator.setLocalNetworkDenied(false);
      return setVpnBlocking(platform, false);
    },
  },
];
