import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import WarningList from '../../components/WarningList';
import {describeBeacon} from '../../domain/bluetooth/describeBeacon';
import {checkLink} from '../../domain/links/checkLink';
import {describeLinkWarnings} from '../../domain/links/linkWarnings';

const BeaconSection = ({beacon}) => {
  const {title, rows} = describeBeacon(beacon);

  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {rows.map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </RowGroup>
      {beacon.format === 'eddystone_url' && (
        <WarningList warnings={describeLinkWarnings(checkLink(beacon.url))} />
      )}
    </>
  );
};

export default BeaconSection;
