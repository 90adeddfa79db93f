const toHostname = name => name.toLowerCase().replace(/[^a-z0-9]+/g, '-');

/** Derives a MAC that is unique on its LAN from `oui` and the last octets of `ip`. */
export const buildAddresses = (ip, oui) => {
  const octets = ip.split('.').slice(1);
  const suffix = octets.map(octet =>
    Number(octet).toString(16).padStart(2, '0'),
  );
  return {ip, mac: [oui, ...suffix].join(':')};
};

export const buildMdns = (name, type, txt) => ({
  hostname: toHostname(name),
  services: [{type, name, txt}],
});

export const buildHttpBanner = server =>
  `HTTP/1.0 200 OK\r\nServer: ${server}\r\n\r\n`;

export const buildRouter = (ip, manufacturer, modelName) => ({
  ...buildAddresses(ip, '3c:84:6a'),
  openPorts: [53, 80, 443],
  upnp: {
    friendlyName: 'Router',
    manufacturer,
    modelName,
    deviceType: 'InternetGatewayDevice',
  },
});

export const buildPrinter = (ip, name) => ({
  ...buildAddresses(ip, '00:80:77'),
  openPorts: [631, 9100],
  answersPing: false,
  mdns: buildMdns(name, '_ipp._tcp', {
    usb_mfg: 'Brother',
    usb_mdl: 'HL-L2350DW',
  }),
});

export const buildWindowsComputer = (ip, netbiosName) => ({
  ...buildAddresses(ip, 'f8:bc:12'),
  openPorts: [445],
  answersPing: false,
  netbiosName,
});

export const buildSpeaker = (ip, name) => ({
  ...buildAddresses(ip, '48:a6:b8'),
  answersPing: false,
  dropsTcp: true,
  mdns: buildMdns(name, '_airplay._tcp', {manufacturer: 'Sonos', model: 'One'}),
});

export const buildAppleDevice = (ip, name, model) => ({
  ...buildAddresses(ip, 'a6:5e:60'),
  openPorts: model.startsWith('Mac') ? [5000] : [62078],
  mdns: buildMdns(name, '_companion-link._tcp', {rpmd: model}),
});

export const buildTelevision = (ip, name) => ({
  ...buildAddresses(ip, 'fc:f1:52'),
  openPorts: [8009, 8443],
  mdns: buildMdns(name, '_googlecast._tcp', {fn: name, md: 'BRAVIA 4K'}),
  upnp: {
    friendlyName: name,
    manufacturer: 'Sony',
    modelName: 'BRAVIA 4K',
    deviceType: 'MediaRenderer',
  },
});

export const buildStorageServer = (ip, name) => ({
  ...buildAddresses(ip, '00:11:32'),
  openPorts: [22, 443, 445, 5000],
  netbiosName: toHostname(name).toUpperCase(),
  upnp: {
    friendlyName: name,
    manufacturer: 'Synology',
    modelName: 'DS224+',
    deviceType: 'MediaServer',
  },
  banners: {22: 'SSH-2.0-OpenSSH_8.2\r\n'},
});

/** Names no vendor and leaves Telnet and SMB open, so it is flagged as risky. */
export const buildUnbrandedCamera = (ip, friendlyName) => ({
  ...buildAddresses(ip, '06:12:41'),
  openPorts: [23, 80, 445],
  answersPing: false,
  upnp: {friendlyName, deviceType: 'DigitalSecurityCamera'},
  banners: {80: buildHttpBanner('Boa/0.94.14rc21')},
});
