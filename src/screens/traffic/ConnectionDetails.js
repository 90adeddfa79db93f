import DetailRow from '../../components/DetailRow';
import Footnote from '../../components/Footnote';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {formatDateTime} from '../../domain/time/timeFormat';
import {isPublicIp} from '../../domain/traffic/destinations';
import {getStandardService} from '../../domain/traffic/standardPorts';
import {HOST_SOURCES} from '../../domain/traffic/trafficLabels';

const LOOKUP_EXPLANATION =
  'This phone asked the name server at this address where to find that name. Android does this on behalf of apps.';

const ConnectionDetails = ({connection, now}) => {
  const {destHost, destIp, destPort, protocol, dnsQuery, firstSeenAt} =
    connection;
  const source = HOST_SOURCES[connection.hostSource];
  const service = getStandardService(destPort);
  const isLookup = dnsQuery !== null;

  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        {isLookup && <DetailRow label="Looked up" value={dnsQuery} />}
        {destHost !== null && <DetailRow label="Host" value={destHost} />}
        <DetailRow
          label={isLookup ? 'Name server' : 'IP address'}
          value={destIp}
          isMonospace
        />
        <DetailRow
          label="Port"
          value={`${protocol.toUpperCase()} ${destPort}`}
        />
        {service && <DetailRow label="Usually for" value={service.name} />}
        <DetailRow
          label="Goes to"
          value={isPublicIp(destIp) ? 'The internet' : 'A private network'}
        />
        {!isLookup && firstSeenAt !== null && (
          <DetailRow
            label="First seen"
            value={formatDateTime(firstSeenAt, now)}
          />
        )}
        {!isLookup && <DetailRow label="Name from" value={source.label} />}
      </RowGroup>
      <Footnote icon="information-outline">
        {isLookup ? LOOKUP_EXPLANATION : source.explanation}
      </Footnote>
    </>
  );
};

export default ConnectionDetails;
