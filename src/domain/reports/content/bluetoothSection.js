import {
  describeDevice,
  formatDeviceName,
} from '../../bluetooth/bluetoothLabels';
import {formatCount} from '../../text/numberFormat';
import {formatRssi} from '../../wifi/wifiLabels';
import {formatReportTime} from '../reportLabels';
import {
  buildLogBlocks,
  buildParagraph,
  buildUnrecordedSection,
  formatMonospace,
  formatMuted,
  formatStrong,
} from './blocks';

const buildDeviceRow = device => [
  [
    formatStrong(formatDeviceName(device.name)),
    formatMuted(describeDevice(device)),
  ],
  formatMonospace(device.address),
  device.rssi !== null && formatRssi(device.rssi),
  formatReportTime(device.lastSeenAt),
];

export const buildBluetoothSection = ({bluetooth: devices}) => {
  if (devices.length === 0) {
    return buildUnrecordedSection(
      'A scan finds only devices that announce themselves while it runs.',
    );
  }
  const trackerCount = devices.filter(({kind}) => kind === 'tracker').length;
  return {
    summary: [
      formatCount(devices.length, 'device'),
      trackerCount > 0 && formatCount(trackerCount, 'possible tracker'),
    ]
      .filter(Boolean)
      .join(', '),
    blocks: [
      buildParagraph(
        'Possible trackers are listed first. Many devices change their address, so one may appear more than once.',
      ),
      ...buildLogBlocks(
        {Device: 43, Address: 24, Signal: 12, 'Last seen': 21},
        devices,
        buildDeviceRow,
      ),
    ],
  };
};
