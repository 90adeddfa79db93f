import {skipToken} from '@reduxjs/toolkit/query/react';

import AppHeader from '../../components/AppHeader';
import HeaderStats from '../../components/HeaderStats';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {
  formatDeviceName,
  getSignalStrength,
} from '../../domain/bluetooth/bluetoothLabels';
import {isStaleDevice} from '../../domain/bluetooth/deviceList';
import {formatDay, formatTime} from '../../domain/time/timeFormat';
import {formatRssi} from '../../domain/wifi/wifiLabels';
import {useDeletion} from '../../hooks/useDeletion';
import {useNow} from '../../hooks/useNow';
import {useGetBluetoothDeviceQuery} from '../../store/bluetoothQueries';
import {useLiveState} from '../../store/liveSlice';
import DeviceContent from './DeviceContent';

const buildStats = ({rssi, lastSeenAt}, isInRange, now) => [
  rssi === null
    ? {value: 'Unknown', label: 'Signal'}
    : {value: formatRssi(rssi), label: getSignalStrength(rssi).label},
  isInRange
    ? {value: 'Now', label: 'In range'}
    : {
        value: formatTime(lastSeenAt),
        label: `Last seen · ${formatDay(lastSeenAt, now)}`,
      },
];

const BluetoothDeviceScreen = ({navigation, route}) => {
  const {scanId, address} = route.params;
  const now = useNow();
  const liveScan = useLiveState('bluetooth');
  const liveDevices = liveScan?.id === scanId ? liveScan.devices : [];
  const liveDevice = liveDevices.find(device => device.address === address);
  const storedQuery = useGetBluetoothDeviceQuery(
    liveDevice ? skipToken : {scanId, address},
  );
  const query = liveDevice ? {data: liveDevice} : storedQuery;
  const isScanning = Boolean(liveDevice) && liveScan.status === 'running';
  const isInRange =
    isScanning && !isStaleDevice(liveDevice, liveScan.updatedAt);

  const [deleteDialog, confirmDelete] = useDeletion(
    {
      title: 'Delete this device?',
      message: 'It is removed from this scan. A new scan may find it again.',
    },
    async ({bluetooth}) => {
      await bluetooth.deleteDevice({scanId, address});
      navigation.goBack();
    },
  );
  const deleteAction = {
    icon: 'trash-can-outline',
    label: 'Delete device',
    onPress: confirmDelete,
  };

  return (
    <Screen>
      <AppHeader
        title={query.data ? formatDeviceName(query.data.name) : 'Device'}
        actions={query.data && !isScanning ? [deleteAction] : []}>
        {query.data && (
          <HeaderStats stats={buildStats(query.data, isInRange, now)} />
        )}
      </AppHeader>
      <QueryView query={query} missingTitle="This device was deleted">
        {device => (
          <DeviceContent
            device={device}
            scanId={scanId}
            isInRange={isInRange}
          />
        )}
      </QueryView>
      {deleteDialog}
    </Screen>
  );
};

export default BluetoothDeviceScreen;
