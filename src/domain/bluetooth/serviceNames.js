import {getServiceId} from './uuids';

// Common 16-bit UUIDs of the Bluetooth Assigned Numbers.
const SERVICE_NAMES = {
  0x1800: 'Generic Access',
  0x1801: 'Generic Attribute',
  0x1802: 'Immediate Alert',
  0x1803: 'Link Loss',
  0x1804: 'TX Power',
  0x1805: 'Current Time',
  0x1808: 'Glucose',
  0x1809: 'Health Thermometer',
  0x180a: 'Device Information',
  0x180d: 'Heart Rate',
  0x180f: 'Battery',
  0x1810: 'Blood Pressure',
  0x1811: 'Alert Notification',
  0x1812: 'Human Interface Device',
  0x1813: 'Scan Parameters',
  0x1814: 'Running Speed and Cadence',
  0x1815: 'Automation IO',
  0x1816: 'Cycling Speed and Cadence',
  0x1818: 'Cycling Power',
  0x1819: 'Location and Navigation',
  0x181a: 'Environmental Sensing',
  0x181b: 'Body Composition',
  0x181c: 'User Data',
  0x181d: 'Weight Scale',
  0x181f: 'Continuous Glucose Monitoring',
  0x1821: 'Indoor Positioning',
  0x1822: 'Pulse Oximeter',
  0x1826: 'Fitness Machine',
  0x1827: 'Mesh Provisioning',
  0x1828: 'Mesh Proxy',
  0x1844: 'Volume Control',
  0x1848: 'Media Control',
  0x184e: 'Audio Stream Control',
  0x184f: 'Broadcast Audio Scan',
  0x1850: 'Published Audio Capabilities',
  0x1852: 'Broadcast Audio Announcement',
  0x1853: 'Common Audio',
  0x1854: 'Hearing Access',
  0x1855: 'Telephony and Media Audio',
  0x1856: 'Public Broadcast Announcement',
  0x1857: 'Electronic Shelf Label',
  0xfcb2: 'Location Enabled Advertisement',
  0xfd6f: 'Exposure Notification',
  0xfe2c: 'Fast Pair',
  0xfe59: 'Secure DFU',
  0xfeaa: 'Eddystone',
};

// UUIDs that are assigned to a company for its own use.
const SERVICE_OWNERS = {
  0xfd5a: 'Samsung',
  0xfe0f: 'Signify',
  0xfe1f: 'Garmin',
  0xfe33: 'Chipolo',
  0xfe61: 'Logitech',
  0xfe78: 'HP',
  0xfe95: 'Xiaomi',
  0xfe9a: 'Estimote',
  0xfe9f: 'Google',
  0xfea0: 'Google',
  0xfea6: 'GoPro',
  0xfebe: 'Bose',
  0xfee0: 'Huami',
  0xfeec: 'Tile',
  0xfeed: 'Tile',
  0xfef3: 'Google',
};

const VENDOR_SERVICE_NAMES = {
  '6e400001-b5a3-f393-e0a9-e50e24dcca9e': 'Nordic UART',
  '7905f431-b5ce-4e99-a40f-4b1e122d00d0': 'Apple Notification Center',
};

export const findServiceOwner = uuid =>
  SERVICE_OWNERS[getServiceId(uuid)] ?? null;

export const findServiceName = uuid =>
  SERVICE_NAMES[getServiceId(uuid)] ??
  VENDOR_SERVICE_NAMES[uuid] ??
  findServiceOwner(uuid);
