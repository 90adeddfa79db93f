import {useNavigation} from '@react-navigation/native';

import AppHeader from '../../components/AppHeader';
import Badge from '../../components/Badge';
import CardList from '../../components/CardList';
import DeleteButton from '../../components/DeleteButton';
import EmptyState from '../../components/EmptyState';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import {formatCount} from '../../domain/text/numberFormat';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';

/**
 * The header and list of the QR or NFC history. `noun` is "code" or "tag", and
 * `deleteRead` and `deleteAllReads` are commands for `useDeletion`.
 */
const ReadHistory = ({
  noun,
  readsQuery,
  onEndReached,
  onOpenRead,
  deleteRead,
  deleteAllReads,
}) => {
  const navigation = useNavigation();
  const now = useNow();
  const [deleteDialog, confirmDelete] = useDeletion(
    {title: `Delete this ${noun}?`},
    deleteRead,
  );
  const [deleteAllDialog, confirmDeleteAll] = useDeletion(
    {title: `Delete all ${noun}s?`},
    deleteAllReads,
  );
  const deleteAllAction = {
    icon: 'delete-sweep-outline',
    label: `Delete all ${noun}s`,
    onPress: confirmDeleteAll,
  };

  const renderRow = read => {
    const {icon, label, title, severity, warningCount} = read.summary;
    return (
      <ListRow
        icon={icon}
        tone={severity ?? 'primary'}
        title={title}
        titleBadge={
          warningCount > 0 && (
            <Badge
              tone={severity}
              label={formatCount(warningCount, 'warning')}
            />
          )
        }
        subtitle={`${label} · ${formatDateTime(read.readAt, now)}`}
        onPress={() => onOpenRead(read)}
        control={
          <DeleteButton
            label={`Delete ${noun}`}
            onPress={() => confirmDelete(read.id)}
          />
        }
      />
    );
  };

  return (
    <>
      <AppHeader
        title={`Past ${noun}s`}
        actions={readsQuery.data?.length > 0 ? [deleteAllAction] : []}
      />
      <QueryView query={readsQuery}>
        {reads => (
          <CardList
            items={reads}
            renderRow={renderRow}
            onEndReached={() => onEndReached(reads.length)}
            footer={
              reads.length > 0 && (
                <Footnote icon="eye-off-outline">
                  Wi-Fi and link passwords are never saved.
                </Footnote>
              )
            }
            emptyState={
              <EmptyState
                icon="history"
                title={`No past ${noun}s`}
                message={`Each ${noun} you check is kept here, on this phone only.`}
                actionLabel={`Check a ${noun}`}
                onAction={() => navigation.goBack()}
              />
            }
          />
        )}
      </QueryView>
      {deleteDialog}
      {deleteAllDialog}
    </>
  );
};

export default ReadHistory;
