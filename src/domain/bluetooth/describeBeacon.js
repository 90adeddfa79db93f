import {formatNumber} from '../text/numberFormat';
import {formatDuration} from '../time/timeFormat';
import {formatRssi} from '../wifi/wifiLabels';

// In display order.
const FORMAT_TITLES = {
  eddystone_url: 'Eddystone link',
  ibeacon: 'iBeacon',
  eddystone_uid: 'Eddystone ID',
  eddystone_tlm: 'Eddystone status',
  eddystone_eid: 'Eddystone changing ID',
};

const FIELDS = [
  {key: 'url', label: 'Link', isMonospace: true},
  {key: 'uuid', label: 'UUID', isMonospace: true},
  {key: 'major', label: 'Major'},
  {key: 'minor', label: 'Minor'},
  {key: 'namespace', label: 'Namespace', isMonospace: true},
  {key: 'instance', label: 'Instance', isMonospace: true},
  {key: 'ephemeralId', label: 'Current ID', isMonospace: true},
  {
    key: 'batteryMv',
    label: 'Battery',
    formatValue: value => `${formatNumber(value)} mV`,
  },
  {
    key: 'temperatureCelsius',
    label: 'Temperature',
    formatValue: value => `${formatNumber(value)} °C`,
  },
  {
    key: 'advertisementCount',
    label: 'Broadcasts sent',
    formatValue: formatNumber,
  },
  {key: 'uptimeMs', label: 'Running for', formatValue: formatDuration},
];

export const sortBeacons = beacons =>
  Object.keys(FORMAT_TITLES).flatMap(format =>
    beacons.filter(beacon => beacon.format === format),
  );

/** Returns `{title, rows: [{label, value, isMonospace}]}` for a frame from `parseBeacons`. */
export const describeBeacon = beacon => {
  const powerField = {
    key: 'calibratedPower',
    label: beacon.format === 'ibeacon' ? 'Signal at 1 m' : 'Signal at 0 m',
    formatValue: formatRssi,
  };
  return {
    title: FORMAT_TITLES[beacon.format],
    rows: [...FIELDS, powerField]
      .filter(({key}) => key in beacon && beacon[key] !== null)
      .map(({key, label, isMonospace, formatValue = String}) => ({
        label,
        isMonospace,
        value: formatValue(beacon[key]),
      })),
  };
};
