import DetailRow from '../../components/DetailRow';
import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  formatAssignedNumber,
  formatDeviceName,
  formatFlags,
  TYPE_LABELS,
} from '../../domain/bluetooth/bluetoothLabels';
import {DEVICE_KINDS} from '../../domain/bluetooth/deviceKinds';
import {formatBoolean} from '../../domain/text/formatBoolean';
import {formatCount} from '../../domain/text/numberFormat';
import {formatDateTime} from '../../domain/time/timeFormat';
import {formatRssi} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';
import {useCountOtherBluetoothScansQuery} from '../../store/bluetoothQueries';
import {useServices} from '../../store/RuntimeProvider';

// A row is left out when the device, the radio or the OS does not give its field.
const OPTIONAL_ROWS = [
  {field: 'txPower', label: 'TX power', formatValue: formatRssi},
  {
    field: 'isConnectable',
    label: 'Accepts connections',
    formatValue: formatBoolean,
  },
  {
    field: 'isPaired',
    label: 'Paired with this phone',
    formatValue: formatBoolean,
  },
  {field: 'flags', label: 'Flags', formatValue: formatFlags},
  {
    field: 'appearance',
    label: 'Appearance code',
    formatValue: formatAssignedNumber,
  },
  {
    field: 'deviceClass',
    label: 'Device class',
    formatValue: formatAssignedNumber,
  },
];

const DeviceFacts = ({device, scanId}) => {
  const now = useNow();
  const isIos = useServices().system.os === 'ios';
  const {name, address, type, kind, maker, firstSeenAt} = device;
  const {data: otherScanCount} = useCountOtherBluetoothScansQuery({
    scanId,
    address,
  });

  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        {name !== null && (
          <DetailRow label="Name" value={formatDeviceName(name)} />
        )}
        <DetailRow
          label={isIos ? 'Identifier' : 'Address'}
          value={address}
          isMonospace
        />
        <DetailRow label="Type" value={`Bluetooth ${TYPE_LABELS[type]}`} />
        <DetailRow label="Maker" value={maker ?? 'Unknown'} />
        {kind !== 'unknown' && (
          <DetailRow label="Best guess" value={DEVICE_KINDS[kind].label} />
        )}
        {OPTIONAL_ROWS.filter(({field}) => device[field] !== null).map(
          ({field, label, formatValue}) => (
            <DetailRow
              key={field}
              label={label}
              value={formatValue(device[field])}
            />
          ),
        )}
        <DetailRow label="Found" value={formatDateTime(firstSeenAt, now)} />
        {otherScanCount > 0 && (
          <DetailRow
            label="Also seen in"
            value={formatCount(otherScanCount, 'other scan')}
          />
        )}
      </RowGroup>
      {isIos && (
        <Footnote>
          iPhone hides Bluetooth addresses. This identifier means something only
          on this phone.
        </Footnote>
      )}
    </>
  );
};

export default DeviceFacts;
