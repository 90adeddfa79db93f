import AppHeader from '../../components/AppHeader';
import HeaderStats from '../../components/HeaderStats';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {
  isIncompleteScan,
  TYPE_LABELS,
} from '../../domain/bluetooth/bluetoothLabels';
import {formatCount} from '../../domain/text/numberFormat';
import {formatDateTime, formatDuration} from '../../domain/time/timeFormat';
import {MINUTE_MS} from '../../domain/time/units';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {useSearch} from '../../hooks/useSearch';
import {useGetBluetoothScanQuery} from '../../store/bluetoothQueries';
import DeviceList from './DeviceList';
import {DEVICE_SEARCH_LABELS} from './deviceSearchLabels';

const buildStats = ({type, deviceCount, startedAt, updatedAt}) => [
  {value: formatCount(deviceCount, 'device'), label: TYPE_LABELS[type]},
  {value: formatDuration(updatedAt - startedAt), label: 'Scan time'},
];

const PastBluetoothScanScreen = ({navigation, route}) => {
  const {scanId} = route.params;
  const now = useNow(MINUTE_MS);
  const scanQuery = useGetBluetoothScanQuery(scanId);
  const scan = scanQuery.data;
  const search = useSearch(DEVICE_SEARCH_LABELS);

  const [deleteDialog, confirmDelete] = useDeletion(
    {title: 'Delete this scan?'},
    async ({bluetooth}) => {
      await bluetooth.deleteScan(scanId);
      navigation.goBack();
    },
  );
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete scan',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader
        title={scan ? formatDateTime(scan.startedAt, now) : 'Past scan'}
        actions={scan ? [search.action, deleteAction] : []}>
        {scan && (search.field ?? <HeaderStats stats={buildStats(scan)} />)}
      </AppHeader>
      <QueryView query={scanQuery} missingTitle="This scan was deleted">
        {() => (
          <DeviceList
            scan={scan}
            query={search.query}
            notice={
              isIncompleteScan(scan) && (
                <Notice
                  icon="timer-sand-complete"
                  title="This scan ended early"
                  message="Some devices may be missing."
                />
              )
            }
          />
        )}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default PastBluetoothScanScreen;
