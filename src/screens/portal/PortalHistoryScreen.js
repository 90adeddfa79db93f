import AppHeader from '../../components/AppHeader';
import AppText from '../../components/AppText';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {formatHost} from '../../domain/links/describeLink';
import {getNetworkName} from '../../domain/network/networkNames';
import {VERDICTS} from '../../domain/portal/verdicts';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetRecentPortalChecksQuery} from '../../store/portalQueries';

const PortalHistoryScreen = ({navigation}) => {
  const now = useNow();
  const [limit, raiseLimit] = usePageLimit();
  const checksQuery = useGetRecentPortalChecksQuery(limit);

  const [deleteDialog, confirmDeleteAll] = useDeletion(
    {title: 'Delete all past checks?', message: 'Your findings stay.'},
    ({portal}) => portal.deleteAllChecks(),
  );
  const deleteAction = {
    icon: 'delete-sweep-outline',
    label: 'Delete all past checks',
    onPress: confirmDeleteAll,
  };

  const renderRow = ({id, verdict, ssid, checkedAt, host}) => (
    <ListRow
      icon={VERDICTS[verdict].icon}
      tone={VERDICTS[verdict].tone}
      title={VERDICTS[verdict].label}
      subtitle={`${getNetworkName(ssid)} · ${formatDateTime(checkedAt, now)}`}
      hasChevron
      onPress={() => navigation.navigate('PastPortalCheck', {checkId: id})}>
      {host !== null && (
        <AppText variant="secondary" color="textMuted">
          {formatHost(host)}
        </AppText>
      )}
    </ListRow>
  );

  return (
    <Screen>
      <AppHeader
        title="Past checks"
        actions={checksQuery.data?.length > 0 ? [deleteAction] : []}
      />
      <QueryView query={checksQuery}>
        {checks => (
          <CardList
            items={checks}
            renderRow={renderRow}
            emptyState={
              <EmptyState
                icon="history"
                title="No checks yet"
                message="Check a Wi-Fi network to see it here."
              />
            }
            onEndReached={() => raiseLimit(checks.length)}
          />
        )}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default PortalHistoryScreen;
