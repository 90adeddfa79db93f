import {CAPABILITIES} from './capabilities';

const buildRow = ([ssid, bssid, security, frequencyMhz, rssi]) => ({
  ssid,
  bssid,
  capabilities: CAPABILITIES[security],
  frequencyMhz,
  rssi,
});

const HOME_ROWS = [
  ['Maple House', '74:83:c2:51:10:a1', 'wpa3', 5180, -51],
  ['Maple House', '74:83:c2:51:10:a0', 'wpa3', 2412, -44],
  ['Maple House', '74:83:c2:51:3e:70', 'wpa3', 5745, -68],
  ['Number 14', 'a0:63:91:2c:7b:10', 'wpa2Wps', 2437, -69],
  ['Number 14', 'a0:63:91:2c:7b:11', 'wpa2Wps', 5180, -79],
  ['Garden Studio', '3c:84:6a:90:12:6e', 'wpa2Wpa3', 2412, -74],
  ['', '3e:84:6a:90:12:6f', 'wpa2', 2412, -75],
  ['DIRECT-4F-Printer', '32:05:5c:61:0d:4f', 'wpa2Wps', 2437, -72],
  ['Corner Flat', '2c:56:dc:48:a3:90', 'wpaWpa2', 2462, -87],
];

const CAFE_ROWS = [
  ['CafeNet', '3c:84:6a:1f:20:b4', 'wpa2', 2437, -58],
  ['Harbour Books', '74:83:c2:0a:91:5e', 'wpa3', 5220, -61],
  ['', '74:83:c2:0a:91:5f', 'wpa3', 6135, -70],
  ['Harbour Books', '74:83:c2:0a:91:5d', 'wpa2Wpa3', 2437, -71],
  ['Till 1', '2c:56:dc:13:8e:22', 'wpa2', 2437, -72],
  ['Quayside Free Wi-Fi', '00:18:0a:6b:40:11', 'open', 2412, -74],
  ['Quayside Free Wi-Fi', '00:18:0a:6b:40:12', 'owe', 5500, -80],
  ['DIRECT-7C-Printer', '32:05:5c:2e:19:7c', 'wpa2Wps', 2437, -76],
  ['Bike Repair', '50:c7:bf:84:d2:06', 'wpaWpa2', 2422, -77],
  ['Dental Practice', '24:5a:4c:39:c0:8a', 'wpa2Enterprise', 2437, -79],
  ['Flat 2B', 'a0:63:91:77:03:c8', 'wep', 2412, -82],
  ['Flat 3A', '3c:a6:2f:5d:71:e4', 'wpa2Wps', 2437, -83],
  ['Flower Shop', '50:c7:bf:0e:55:3b', 'wpa2', 2462, -84],
  ['Ferry Office', '00:18:0a:c2:17:90', 'wpa2', 2412, -88],
];

const OFFICE_UNIT_COUNT = 50;
const OFFICE_NETWORKS = [
  ['Example Corp', 'wpa2Enterprise'],
  ['Example Corp Guest', 'open'],
  ['Example-Corp-Facilities-Floor-03', 'wpa2Wpa3'],
];
const OFFICE_BAND_FREQUENCIES_MHZ = [
  [
    5180, 5200, 5220, 5240, 5260, 5300, 5180, 5500, 5540, 5580, 5220, 5660,
    5745, 5785, 5745, 5825, 5180,
  ],
  [2412, 2437, 2462, 2437, 2412, 2437, 2462],
];

// Each ceiling unit broadcasts every network on both bands.
const buildOfficeUnitRows = unitIndex =>
  OFFICE_BAND_FREQUENCIES_MHZ.flatMap((frequencies, bandIndex) =>
    OFFICE_NETWORKS.map(([ssid, security], networkIndex) => [
      ssid,
      `00:18:0a:d4:${unitIndex + 10}:${bandIndex}${networkIndex}`,
      security,
      frequencies[unitIndex % frequencies.length],
      -46 -
        Math.round(5.5 * Math.sqrt(unitIndex)) -
        2 * bandIndex -
        networkIndex,
    ]),
  );

const OFFICE_ROWS = Array.from({length: OFFICE_UNIT_COUNT}, (_, unitIndex) =>
  buildOfficeUnitRows(unitIndex),
).flat();

const buildSite = (rows, {ip, prefixLength, gateway}) => ({
  accessPoints: rows.map(buildRow),
  addresses: {
    ip,
    prefixLength,
    gateway,
    dhcpServer: gateway,
    dnsServers: [gateway],
  },
});

/** On arrival at a site, the phone joins its first access point. */
export const SITES = {
  home: buildSite(HOME_ROWS, {
    ip: '192.168.4.105',
    prefixLength: 24,
    gateway: '192.168.4.1',
  }),
  cafe: buildSite(CAFE_ROWS, {
    ip: '192.168.1.105',
    prefixLength: 24,
    gateway: '192.168.1.1',
  }),
  office: buildSite(OFFICE_ROWS, {
    ip: '10.20.1.105',
    prefixLength: 20,
    gateway: '10.20.0.1',
  }),
};
