import AppHeader from '../../components/AppHeader';
import CardList from '../../components/CardList';
import DeleteButton from '../../components/DeleteButton';
import EmptyState from '../../components/EmptyState';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {describeScan} from '../../domain/bluetooth/bluetoothLabels';
import {formatDateTime} from '../../domain/time/timeFormat';
import {MINUTE_MS} from '../../domain/time/units';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {usePageLimit} from '../../hooks/usePageLimit';
import {useGetBluetoothScanSummariesQuery} from '../../store/bluetoothQueries';

const BluetoothHistoryScreen = ({navigation}) => {
  const now = useNow(MINUTE_MS);
  const [limit, raiseLimit] = usePageLimit();
  const scansQuery = useGetBluetoothScanSummariesQuery(limit);

  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this scan?'},
    ({bluetooth}, id) => bluetooth.deleteScan(id),
  );
  const [deleteAllDialog, confirmDeleteAll] = useDeletion(
    {title: 'Delete all Bluetooth scans?'},
    ({bluetooth}) => bluetooth.deleteAllScans(),
  );
  const deleteAllAction = {
    icon: 'delete-sweep-outline',
    label: 'Delete all scans',
    onPress: confirmDeleteAll,
  };

  const renderRow = scan => (
    <ListRow
      icon={scan.type === 'ble' ? 'bluetooth' : 'bluetooth-audio'}
      title={formatDateTime(scan.startedAt, now)}
      subtitle={describeScan(scan)}
      onPress={() =>
        navigation.navigate('PastBluetoothScan', {scanId: scan.id})
      }
      control={
        <DeleteButton
          label="Delete scan"
          onPress={() => confirmDelete(scan.id)}
        />
      }
    />
  );

  return (
    <Screen>
      <AppHeader
        title="Past scans"
        actions={scansQuery.data?.length > 0 ? [deleteAllAction] : []}
      />
      <QueryView query={scansQuery}>
        {scans => (
          <CardList
            items={scans}
            renderRow={renderRow}
            onEndReached={() => raiseLimit(scans.length)}
            emptyState={
              <EmptyState
                icon="history"
                title="No past scans"
                message="Each Bluetooth scan that finds a device is kept here."
                actionLabel="Back to Bluetooth"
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

export default BluetoothHistoryScreen;
