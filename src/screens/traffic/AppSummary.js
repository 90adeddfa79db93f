import HeaderExtension from '../../components/HeaderExtension';
import HeaderStats from '../../components/HeaderStats';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {formatNumber} from '../../domain/text/numberFormat';
import {describeCounts} from '../../domain/traffic/trafficLabels';
import {
  useGetTrafficAppTotalsQuery,
  useGetTrafficDestinationTotalsQuery,
} from '../../store/trafficQueries';
import ShareBar from './ShareBar';

const TOP_DESTINATION_COUNT = 5;

/** One app's totals and busiest destinations, above its connections. */
const AppSummary = ({sessionId, appLabel}) => {
  const totals = useGetTrafficAppTotalsQuery({sessionId, appLabel}).data?.[0];
  const {data: destinations} = useGetTrafficDestinationTotalsQuery({
    sessionId,
    appLabel,
    limit: TOP_DESTINATION_COUNT,
  });
  if (!totals || !destinations) {
    return null;
  }

  return (
    <>
      <HeaderExtension>
        <HeaderStats
          stats={[
            {value: formatNumber(totals.connectionCount), label: 'Connections'},
            {value: formatNumber(totals.flaggedCount), label: 'Flagged'},
            {
              value: formatNumber(totals.destinationCount),
              label: 'Destinations',
            },
          ]}
        />
      </HeaderExtension>
      <SectionHeader title="Most contacted" />
      <RowGroup>
        {destinations.map(destination => (
          <ListRow
            key={destination.destinationKey}
            title={destination.destinationKey}
            subtitle={describeCounts(destination)}>
            <ShareBar
              fraction={
                destination.connectionCount / destinations[0].connectionCount
              }
            />
          </ListRow>
        ))}
      </RowGroup>
      <SectionHeader title="Latest connections" />
    </>
  );
};

export default AppSummary;
