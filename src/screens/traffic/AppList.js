import {useIsFocused, useNavigation} from '@react-navigation/native';

import Badge from '../../components/Badge';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import {formatNumber} from '../../domain/text/numberFormat';
import {
  describeAppTotals,
  formatAppLabel,
} from '../../domain/traffic/trafficLabels';
import {useGetTrafficAppTotalsQuery} from '../../store/trafficQueries';
import OwnTrafficFootnote from './OwnTrafficFootnote';
import ShareBar from './ShareBar';

const AppList = ({session, filter, header, emptyState}) => {
  const navigation = useNavigation();
  const sessionId = session.id;
  const totalsQuery = useGetTrafficAppTotalsQuery(
    {sessionId, query: filter.query},
    {skip: !useIsFocused()},
  );

  const renderRow = totals => {
    const {appLabel, flaggedCount} = totals;
    return (
      <ListRow
        icon={flaggedCount > 0 ? 'flag-outline' : 'apps'}
        tone={flaggedCount > 0 ? 'medium' : 'primary'}
        title={formatAppLabel(appLabel)}
        titleBadge={
          flaggedCount > 0 && (
            <Badge
              tone="medium"
              label={`${formatNumber(flaggedCount)} flagged`}
            />
          )
        }
        subtitle={describeAppTotals(totals)}
        hasChevron
        onPress={() =>
          navigation.navigate('TrafficApp', {sessionId, appLabel})
        }>
        <ShareBar
          fraction={
            totals.connectionCount / totalsQuery.data[0].connectionCount
          }
        />
      </ListRow>
    );
  };

  return (
    <QueryView query={totalsQuery}>
      {apps => (
        <CardList
          items={apps}
          getKey={app => JSON.stringify(app.appLabel)}
          renderRow={renderRow}
          header={header}
          footer={<OwnTrafficFootnote />}
          emptyState={emptyState}
        />
      )}
    </QueryView>
  );
};

export default AppList;
