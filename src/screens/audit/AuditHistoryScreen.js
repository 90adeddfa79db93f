import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import DeleteButton from '../../components/DeleteButton';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {getAuditVerdict} from '../../domain/audit/auditResults';
import {STATUS_APPEARANCE} from '../../domain/audit/statusAppearance';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetRecentAuditsQuery} from '../../store/auditQueries';

const DELETION_MESSAGE = 'This can’t be undone. Your findings stay.';

const formatPeriod = ({firstCheckedAt, checkedAt}, now) => {
  const start = formatDateTime(firstCheckedAt, now);
  const end = formatDateTime(checkedAt, now);
  return start === end ? end : `${start} – ${end}`;
};

const AuditHistoryScreen = ({navigation}) => {
  const now = useNow();
  const [limit, raiseLimit] = usePageLimit();
  const auditsQuery = useGetRecentAuditsQuery(limit);

  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this audit?', message: DELETION_MESSAGE},
    ({audit}, id) => audit.deleteAudit(id),
  );
  const [deleteAllDialog, confirmDeleteAll] = useDeletion(
    {title: 'Delete all audits?', message: DELETION_MESSAGE},
    ({audit}) => audit.deleteAllAudits(),
  );
  const deleteAllAction = {
    icon: 'delete-sweep-outline',
    label: 'Delete all audits',
    onPress: confirmDeleteAll,
  };

  const renderRow = audit => {
    const {status, headline} = getAuditVerdict(audit.results);
    return (
      <ListRow
        {...STATUS_APPEARANCE[status]}
        title={headline}
        subtitle={formatPeriod(audit, now)}
        onPress={() => navigation.navigate('PastAudit', {auditId: audit.id})}
        control={
          <DeleteButton
            label="Delete audit"
            onPress={() => confirmDelete(audit.id)}
          />
        }
      />
    );
  };

  return (
    <Screen>
      <AppHeader
        title="Past audits"
        actions={auditsQuery.data?.length > 0 ? [deleteAllAction] : []}
      />
      <QueryView query={auditsQuery}>
        {audits => (
          <CardList
            items={audits}
            renderRow={renderRow}
            onEndReached={() => raiseLimit(audits.length)}
            footer={
              audits.length > 0 && (
                <Footnote>
                  A new entry is added only when something changes.
                </Footnote>
              )
            }
            emptyState={
              <EmptyState
                icon="history"
                title="No past audits"
                message="Run an audit, and it will be kept here."
                actionLabel="Back to Device Audit"
                onAction={() => navigation.goBack()}
              />
            }
          />
        )}
      </QueryView>
      {deleteDialog}
      {deleteAllDialog}
    </Screen>
  );
};

export default AuditHistoryScreen;
