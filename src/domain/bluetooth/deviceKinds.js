/**
 * What a device can be shown as, and the Bluetooth Assigned Numbers that indicate it:
 * BLE appearance categories and service IDs, and Classic device and major classes.
 */
export const DEVICE_KINDS = {
  tracker: {
    label: 'Possible tracker',
    icon: 'tag-outline',
    appearanceCategories: [8, 9],
    serviceIds: [0xfcb2, 0xfd5a, 0xfe33, 0xfeec, 0xfeed],
  },
  beacon: {label: 'Beacon', icon: 'broadcast'},
  phone: {
    label: 'Phone',
    icon: 'cellphone',
    appearanceCategories: [1],
    majorClasses: [0x200],
  },
  computer: {
    label: 'Computer',
    icon: 'laptop',
    appearanceCategories: [2],
    majorClasses: [0x100],
  },
  wearable: {
    label: 'Wearable',
    icon: 'watch',
    appearanceCategories: [3, 7],
    majorClasses: [0x700],
  },
  headphones: {
    label: 'Headphones',
    icon: 'headphones',
    appearanceCategories: [37],
    deviceClasses: [0x404, 0x418],
  },
  television: {
    label: 'TV or display',
    icon: 'television',
    appearanceCategories: [5, 40],
    deviceClasses: [0x424, 0x438, 0x43c],
  },
  vehicle: {
    label: 'Vehicle',
    icon: 'car-outline',
    appearanceCategories: [35],
    deviceClasses: [0x420],
  },
  audio: {
    label: 'Audio or video',
    icon: 'speaker',
    appearanceCategories: [10, 33, 34, 39],
    serviceIds: [0x184e, 0x1850, 0x1852, 0x1853],
    majorClasses: [0x400],
  },
  input: {
    label: 'Input device',
    icon: 'keyboard-outline',
    appearanceCategories: [6, 15],
    serviceIds: [0x1812],
    majorClasses: [0x500],
  },
  imaging: {
    label: 'Printer or camera',
    icon: 'printer-outline',
    majorClasses: [0x600],
  },
  health: {
    label: 'Health or fitness',
    icon: 'heart-pulse',
    appearanceCategories: [12, 13, 14, 16, 17, 18, 41, 49, 50, 52],
    serviceIds: [
      0x1808, 0x1809, 0x180d, 0x1810, 0x1814, 0x1816, 0x1818, 0x181d, 0x181f,
      0x1822, 0x1826,
    ],
    majorClasses: [0x900],
  },
  light: {
    label: 'Light',
    icon: 'lightbulb-outline',
    appearanceCategories: [22, 31],
  },
  sensor: {
    label: 'Sensor',
    icon: 'thermometer',
    appearanceCategories: [21],
    serviceIds: [0x181a],
  },
  unknown: {label: null, icon: 'bluetooth'},
};
