import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {isLocallyAdministered} from '../../domain/network/macAddress';
import {findVendor} from '../../domain/network/vendorLookup';
import {formatCount} from '../../domain/text/numberFormat';
import {escapeUntrustedText} from '../../domain/text/untrustedText';
import {formatDateTime} from '../../domain/time/timeFormat';
import {calculateChannelLoad} from '../../domain/wifi/channelCongestion';
import {CONGESTION_LEVELS} from '../../domain/wifi/congestionLabels';
import {formatSecurity, formatSsid} from '../../domain/wifi/wifiLabels';
import {useNow} from '../../hooks/useNow';

const describeVendor = bssid =>
  findVendor(bssid) ??
  (isLocallyAdministered(bssid) ? 'Not registered' : 'Unknown');

const AccessPointFacts = ({accessPoint, survey}) => {
  const now = useNow();
  const {ssid, bssid, channel, frequencyMhz, profile, capabilities, seenAt} =
    accessPoint;
  const {congestion, totalCount} = calculateChannelLoad(
    survey.accessPoints,
    accessPoint,
  );

  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        <DetailRow label="Name" value={formatSsid(ssid)} />
        <DetailRow label="Address (BSSID)" value={bssid} isMonospace />
        <DetailRow label="Maker" value={describeVendor(bssid)} />
        <DetailRow label="Security" value={formatSecurity(profile)} />
        <DetailRow label="Frequency" value={`${frequencyMhz} MHz`} />
        {channel !== null && (
          <DetailRow
            label="Congestion"
            value={`${CONGESTION_LEVELS[congestion].label} · ${formatCount(totalCount, 'network')}`}
          />
        )}
        <DetailRow label="Seen" value={formatDateTime(seenAt, now)} />
        {capabilities !== null && (
          <DetailRow
            label="Capabilities"
            value={escapeUntrustedText(capabilities)}
            isMonospace
          />
        )}
      </RowGroup>
    </>
  );
};

export default AccessPointFacts;
