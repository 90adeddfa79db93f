import {
  getSweepRange,
  listRangeAddresses,
} from '../../../src/domain/network/getSweepRange';
import {
  buildAddresses,
  buildAppleDevice,
  buildPrinter,
  buildRouter,
  buildStorageServer,
  buildTelevision,
  buildUnbrandedCamera,
  buildWindowsComputer,
} from './deviceTemplates';

const PHONE_IP = '10.20.1.105';

const FIXED_DEVICES = [
  buildRouter('10.20.0.1', 'Cisco', 'C1111-8P'),
  buildStorageServer('10.20.0.12', 'Backup NAS'),
  {
    ...buildAddresses('10.20.0.20', '52:54:00'),
    openPorts: [21, 23, 3306, 3389],
    banners: {21: '220 Microsoft FTP Service\r\n'},
  },
  buildPrinter(
    '10.20.0.31',
    'Third floor east wing colour printer beside the meeting room',
  ),
  buildUnbrandedCamera('10.20.2.201', 'Loading dock camera'),
  buildUnbrandedCamera('10.20.2.202', 'Car park camera'),
];

// Repeated in this order, so the list sets the mix of device types.
const DEVICE_BUILDERS = [
  (ip, tag) => buildWindowsComputer(ip, `DESK-${tag}`),
  (ip, tag) => buildAppleDevice(ip, `MacBook Pro ${tag}`, 'Mac15,6'),
  (ip, tag) => buildWindowsComputer(ip, `LAPTOP-${tag}`),
  (ip, tag) => buildAppleDevice(ip, `iPhone ${tag}`, 'iPhone16,1'),
  (ip, tag) => buildWindowsComputer(ip, `SALES-${tag}`),
  ip => buildAddresses(ip, 'da:a1:19'),
  (ip, tag) => buildTelevision(ip, `Meeting room ${tag}`),
  (ip, tag) => buildWindowsComputer(ip, `SUPPORT-${tag}`),
  (ip, tag) => buildAppleDevice(ip, `iPad ${tag}`, 'iPad13,18'),
  (ip, tag) => buildPrinter(ip, `Printer ${tag}`),
];

/** Spreads `deviceCount` devices (6 to 1,022) over the /22 that the phone sweeps. */
export const buildOfficeDevices = deviceCount => {
  const usedIps = [PHONE_IP, ...FIXED_DEVICES.map(({ip}) => ip)];
  const range = getSweepRange({ip: PHONE_IP, prefixLength: 20});
  const freeIps = listRangeAddresses(range).filter(ip => !usedIps.includes(ip));
  const generatedCount = deviceCount - FIXED_DEVICES.length;
  const generatedDevices = Array.from({length: generatedCount}, (_, index) => {
    const ip = freeIps[Math.floor((index * freeIps.length) / generatedCount)];
    const buildDevice = DEVICE_BUILDERS[index % DEVICE_BUILDERS.length];
    return buildDevice(ip, String(index + 1).padStart(3, '0'));
  });
  return [...FIXED_DEVICES, ...generatedDevices];
};
