import {
  buildAddresses,
  buildAppleDevice,
  buildMdns,
  buildPrinter,
  buildRouter,
  buildSpeaker,
  buildStorageServer,
  buildTelevision,
  buildWindowsComputer,
} from './deviceTemplates';

export const HOME_DEVICES = [
  buildRouter('192.168.4.1', 'eero', 'eero Pro 6E'),
  {
    ...buildAddresses('192.168.4.2', 'f8:bb:bf'),
    openPorts: [53],
    upnp: {
      friendlyName: 'Upstairs mesh point',
      manufacturer: 'eero',
      modelName: 'eero 6+',
      deviceType: 'WLANAccessPointDevice',
    },
  },
  buildStorageServer('192.168.4.10', 'Family NAS'),
  buildPrinter('192.168.4.21', 'Study printer'),
  buildTelevision('192.168.4.30', 'Living room TV'),
  buildSpeaker('192.168.4.34', 'Bedroom speaker'),
  {
    ...buildAddresses('192.168.4.48', '00:17:88'),
    openPorts: [80, 443],
    mdns: buildMdns('Hue Bridge', '_hap._tcp', {md: 'BSB002'}),
    upnp: {
      friendlyName: 'Hue Bridge',
      manufacturer: 'Signify',
      modelName: 'Philips hue bridge 2015',
    },
  },
  {
    ...buildAddresses('192.168.4.52', '44:61:32'),
    mdns: buildMdns('Hall thermostat', '_hap._tcp', {
      manufacturer: 'ecobee',
      md: 'ecobee3 lite',
    }),
  },
  {...buildWindowsComputer('192.168.4.77', 'STUDY-PC'), dropsTcp: true},
  buildAppleDevice('192.168.4.110', 'MacBook Air', 'Mac14,2'),
  buildAppleDevice('192.168.4.118', 'Kitchen iPad', 'iPad13,18'),
  // A sleeping phone, which answers nothing but ARP.
  {
    ...buildAddresses('192.168.4.143', 'da:a1:19'),
    answersPing: false,
    dropsTcp: true,
  },
];
