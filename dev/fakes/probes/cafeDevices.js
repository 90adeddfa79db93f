import {
  buildAddresses,
  buildAppleDevice,
  buildHttpBanner,
  buildPrinter,
  buildRouter,
  buildSpeaker,
  buildTelevision,
  buildUnbrandedCamera,
  buildWindowsComputer,
} from './deviceTemplates';

export const CAFE_DEVICES = [
  buildRouter('192.168.1.1', 'TP-Link', 'Archer AX55'),
  buildUnbrandedCamera('192.168.1.23', 'Lobby camera'),
  buildPrinter('192.168.1.40', 'Office printer'),
  {
    ...buildWindowsComputer('192.168.1.57', 'FRONT-DESK'),
    mac: 'f8:bc:12:6d:e0:19',
  },
  buildSpeaker('192.168.1.62', 'Kitchen speaker'),
  buildTelevision('192.168.1.88', 'Menu board'),
  buildAppleDevice('192.168.1.112', 'Counter iPad', 'iPad13,18'),
  {
    ...buildAddresses('192.168.1.131', '64:eb:8c'),
    openPorts: [80, 9100],
    banners: {80: buildHttpBanner('EPSON_Linux UPnP/1.0')},
  },
  buildAppleDevice('192.168.1.164', 'MacBook Air', 'Mac14,2'),
];
