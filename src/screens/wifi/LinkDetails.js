import DetailRow from '../../components/DetailRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';

const LinkDetails = ({link: {ip, prefixLength, gateway, dnsServers}}) =>
  ip !== null && (
    <>
      <SectionHeader title="Your connection" />
      <RowGroup>
        <DetailRow
          label="This phone"
          value={`${ip}/${prefixLength}`}
          isMonospace
        />
        {gateway !== null && (
          <DetailRow label="Router" value={gateway} isMonospace />
        )}
        {dnsServers.length > 0 && (
          <DetailRow label="DNS" value={dnsServers.join('\n')} isMonospace />
        )}
      </RowGroup>
    </>
  );

export default LinkDetails;
