import Badge from '../../components/Badge';
import CheckboxRow from '../../components/CheckboxRow';
import Monospace from '../../components/Monospace';
import {
  formatProfile,
  formatVendor,
} from '../../domain/evilTwin/accessPointLabels';
import {formatBand, formatRssi} from '../../domain/wifi/wifiLabels';

/** An access point that the user may approve. `badge` is null or `{tone, label}`. */
const AccessPointChoice = ({accessPoint, badge, value, onChange}) => {
  const {bssid, profile, band, rssi} = accessPoint;
  const facts = [
    formatVendor(bssid),
    formatProfile(profile),
    band && formatBand(band),
    // A no-break space keeps the unit on the same line as the number.
    rssi && formatRssi(rssi).replace(' ', '\u00a0'),
  ];

  return (
    <CheckboxRow
      title={<Monospace>{bssid}</Monospace>}
      titleBadge={badge && <Badge {...badge} />}
      subtitle={facts.filter(Boolean).join(' · ')}
      value={value}
      onChange={onChange}
    />
  );
};

export default AccessPointChoice;
