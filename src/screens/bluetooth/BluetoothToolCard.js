import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {BLUETOOTH_OBSTACLES} from '../../domain/bluetooth/bluetoothObstacles';
import {formatCount} from '../../domain/text/numberFormat';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetBluetoothScanSummariesQuery} from '../../store/bluetoothQueries';
import {useGetHardwareQuery} from '../../store/systemQueries';

const BluetoothToolCard = () => {
  const navigation = useNavigation();
  const now = useNow();
  const {data: hardware} = useGetHardwareQuery();
  const latestScan = useGetBluetoothScanSummariesQuery(1).data?.[0];
  const isMissing =
    hardware && !hardware.hasBle && !hardware.hasClassicBluetooth;

  return (
    <ToolCard
      icon="bluetooth"
      title="Bluetooth"
      status={
        latestScan
          ? `${formatCount(latestScan.deviceCount, 'device')} · ${formatAge(latestScan.updatedAt, now)}`
          : 'See what’s nearby'
      }
      unavailableReason={isMissing ? BLUETOOTH_OBSTACLES.missing.title : null}
      onPress={() => navigation.navigate('Bluetooth')}
    />
  );
};

export default BluetoothToolCard;
