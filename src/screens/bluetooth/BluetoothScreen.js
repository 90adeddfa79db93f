import {useState} from 'react';

import AppHeader from '../../components/AppHeader';
import HeaderTabs from '../../components/HeaderTabs';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import {TYPE_LABELS} from '../../domain/bluetooth/bluetoothLabels';
import {useSearch} from '../../hooks/useSearch';
import {DEVICE_SEARCH_LABELS} from './deviceSearchLabels';
import ScannerContent from './ScannerContent';
import ScanStatus from './ScanStatus';
import {useScanner} from './useScanner';

const TABS = Object.entries(TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

const BluetoothScreen = ({navigation}) => {
  const [type, setType] = useState('ble');
  const scanner = useScanner(type);
  const search = useSearch(DEVICE_SEARCH_LABELS);

  const changeType = newType => {
    search.closeSearch();
    setType(newType);
  };
  const historyAction = {
    icon: 'history',
    label: 'Past scans',
    onPress: () => navigation.navigate('BluetoothHistory'),
  };
  const hasDevices = scanner.scan?.devices.length > 0;

  return (
    <Screen>
      <AppHeader
        title="Bluetooth"
        actions={hasDevices ? [search.action, historyAction] : [historyAction]}
        tabs={<HeaderTabs options={TABS} value={type} onChange={changeType} />}>
        {hasDevices && search.field ? (
          search.field
        ) : (
          <ScanStatus scanner={scanner} />
        )}
      </AppHeader>
      <QueryView query={scanner.query}>
        {() => <ScannerContent scanner={scanner} query={search.query} />}
      </QueryView>
    </Screen>
  );
};

export default BluetoothScreen;
