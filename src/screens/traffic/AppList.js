import {useIsFocused, useNavigation} from '@react-navigation/native';

import Badge from '../../components/Badge';
import CardList from '../../components/CardList';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import {formatCount, formatNumber} from '../../domain/text/numberFormat';
import {formatAppLabel} from '../../domain/traffic/trafficLabels';
import {useGetTrafficAppTotalsQuery} from '../../store/trafficQueries';
import OwnTrafficFootnote from './OwnTrafficFootnote';

const AppList = ({session, filter, header, emptyState}) => {
  const navigation = useNavigation();
  const sessionId = session.id;
  const totalsQuery = useGetTrafficAppTotalsQuery(
    {sessionId, query: filter.query},
    {skip: !useIsFocused()},
  );

  const renderRow = ({
    appLabel,
    connectionCount,
    destinationCount,
    flaggedCount,
  }) => (
    <ListRow
      icon={appLabel === null ? 'help' : 'apps'}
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
      subtitle={`${formatCount(connectionCount, 'connection')} · ${formatCount(destinationCount, 'destination')}`}
      hasChevron
      onPress={() => navigation.push('TrafficApp', {sessionId, appLabel})}
    />
  );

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
