export const ADVERTISERS = {
  headphones: {
    address: '4C:87:5D:2A:91:0E',
    rssi: -48,
    name: 'Studio Headphones',
    txPower: -8,
    appearance: 0x0943,
    serviceIds: [0xfe2c, 0x180f],
    serviceFrames: ['00b727'],
    manufacturerHex: '9e000a4271c3e85d109f',
  },
  watch: {
    address: 'D4:1F:62:B8:07:C3',
    rssi: -57,
    name: 'Trail Watch',
    txPower: 0,
    appearance: 0x00c1,
    serviceIds: [0x180d, 0x1814],
    manufacturerHex: '87000c9a',
  },
  phone: {
    address: '5E:A1:38:C4:7B:D2',
    rssi: -63,
    txPower: 12,
    manufacturerHex: '4c001005031c8e42b7',
  },
  iBeacon: {
    address: 'E2:6B:90:15:AF:48',
    rssi: -69,
    isConnectable: false,
    manufacturerHex: '4c00021510203040506040708090a0b0c0d0e0f0000c0131c5',
  },
  eddystone: {
    address: 'F1:0C:7E:53:D9:26',
    rssi: -74,
    name: 'Entrance beacon',
    isConnectable: false,
    serviceIds: [0xfeaa],
    serviceFrames: [
      '10ec026578616d706c652e746573742f6d656e75',
      '00ec0102030405060708090a0000000004d2',
      '20000b9a15800012d68700c5c100',
    ],
  },
  sensor: {
    address: 'C8:25:E1:6D:30:9B',
    rssi: -81,
    name: 'Ruuvi 309B',
    serviceIds: [0x181a],
    manufacturerHex: '99040510e24a38c7b1',
  },
  anonymous: {address: '72:D8:04:E9:5C:11', rssi: -90},
};

export const TRACKER = {
  address: 'FA:93:2C:71:E6:05',
  rssi: -52,
  manufacturerHex: `4c00121910${'a7'.repeat(22)}0100`,
};

export const MALFORMED_ADVERTISER = {
  address: 'C1:44:0B:8A:F2:67',
  rssi: -41,
  name: 'Conference-room-presentation-system-third-floor-east-\u202Ewing-02',
  trailingHex: 'f0ff4c',
};

export const CLASSIC_DEVICES = [
  {
    address: '04:52:C7:3B:8E:10',
    name: 'Kitchen speaker',
    rssi: -54,
    deviceClass: 0x0414,
    isPaired: true,
  },
  {
    address: '8C:79:F5:62:0D:A4',
    name: 'Living room TV',
    rssi: -66,
    deviceClass: 0x043c,
    isPaired: false,
  },
  {
    address: 'F8:BC:12:6D:E0:1A',
    name: 'FRONT-DESK',
    rssi: -78,
    deviceClass: 0x010c,
    isPaired: false,
  },
  // The library's values for a missing name and a missing signal.
  {
    address: '00:1B:DC:07:55:C9',
    name: '00:1B:DC:07:55:C9',
    rssi: -32768,
    deviceClass: null,
    isPaired: false,
  },
];

/** Builds `count` distinct advertisers from the samples. */
export const buildAdvertisers = count => {
  const templates = Object.values(ADVERTISERS);
  return Array.from({length: count}, (_, index) => {
    const template = templates[index % templates.length];
    const suffix = index.toString(16).toUpperCase().padStart(4, '0');
    return {
      ...template,
      address: `${template.address.slice(0, 12)}${suffix.slice(0, 2)}:${suffix.slice(2)}`,
      name: template.name && `${template.name} ${index + 1}`,
      rssi: -45 - ((index * 37) % 50),
    };
  });
};
