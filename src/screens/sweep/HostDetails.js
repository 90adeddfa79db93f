import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  describeMethods,
  describeServices,
  describeVendor,
} from '../../domain/hosts/hostLabels';
import {escapeUntrustedText} from '../../domain/text/untrustedText';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useServices} from '../../store/RuntimeProvider';

const HIDDEN_MAC_LABELS = {android: 'Hidden by Android', ios: 'Hidden by iOS'};

const buildTextRow = (label, text) => ({
  label,
  value: escapeUntrustedText(text ?? ''),
});

const HostDetails = ({host}) => {
  const now = useNow();
  const {system} = useServices();

  const rows = [
    {label: 'IP address', value: host.ip, isMonospace: true},
    {
      label: 'MAC address',
      value: host.mac ?? HIDDEN_MAC_LABELS[system.os],
      isMonospace: host.mac !== null,
    },
    buildTextRow('Calls itself', host.friendlyName),
    buildTextRow('Host name', host.hostname),
    {label: 'Maker', value: describeVendor(host)},
    buildTextRow('Model', host.model),
    buildTextRow('Why this type', host.deviceTypeBasis),
    {label: 'Services', value: describeServices(host)},
    {label: 'Found by', value: describeMethods(host)},
    {label: 'First seen', value: formatDateTime(host.firstSeen, now)},
    {label: 'Last seen', value: formatDateTime(host.lastSeen, now)},
  ].filter(row => row.value !== '');

  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        {rows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </RowGroup>
    </>
  );
};

export default HostDetails;
