import Badge from '../../components/Badge';
import CheckboxRow from '../../components/CheckboxRow';
import Monospace from '../../components/Monospace';
import {
  formatProfile,
  formatVendor,
} from '../../domain/evilTwin/accessPointLabels';
import {formatBand, formatRssi} from '../../domain/wifi/wifiLabels';

/** An access point that the user may approve. */
const AccessPointChoice = ({accessPoint, isConnected, value, onChange}) => {
  const {bssid, profile, band, rssi} = accessPoint;
  const facts = [
    formatVendor(bssid),
    formatProfile(profile),
    band && formatBand(band),
    rssi && formatRssi(rssi),
  ];

  return (
    <CheckboxRow
      title={<Monospace>{bssid}</Monospace>}
      titleBadge={isConnected && <Badge tone="primary" label="Connected" />}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={value}
      onChange={onChange}
    />
  );
};

export default AccessPointChoice;
