import {useNavigation} from '@react-navigation/native';
import {useCallback, useState} from 'react';

import ArticleRow from '../../components/ArticleRow';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import FilterChips from '../../components/FilterChips';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  DEVICE_FILTERS,
  isStaleDevice,
  orderByAddresses,
  searchDevices,
  sortBySignal,
} from '../../domain/bluetooth/deviceList';
import {MAX_DEVICE_COUNT} from '../../domain/bluetooth/scanLimits';
import {formatNumber} from '../../domain/text/numberFormat';
import DeviceRow from './DeviceRow';

const buildFilterOptions = devices =>
  Object.entries(DEVICE_FILTERS)
    .map(([value, {label, isMatch}]) => {
      const count = devices.filter(isMatch).length;
      return {value, count, label: `${label} · ${formatNumber(count)}`};
    })
    .filter(({count}) => count > 0);

/** Rows move only when the user sorts them, never because a signal changes. */
const DeviceList = ({scan, query, notice}) => {
  const navigation = useNavigation();
  const [selectedFilter, setSelectedFilter] = useState('all');
  const [sortedAddresses, setSortedAddresses] = useState([]);
  const openDevice = useCallback(
    address =>
      navigation.navigate('BluetoothDevice', {scanId: scan.id, address}),
    [navigation, scan.id],
  );

  const matches = searchDevices(scan.devices, query);
  const filterOptions = buildFilterOptions(matches);
  const filter = filterOptions.some(({value}) => value === selectedFilter)
    ? selectedFilter
    : 'all';
  const sortDevices = () =>
    setSortedAddresses(sortBySignal(scan.devices).map(({address}) => address));

  const header = (
    <>
      {notice}
      {scan.devices.length >= MAX_DEVICE_COUNT && (
        <Notice
          icon="alert-outline"
          title="The list is full"
          message={`One scan holds ${formatNumber(MAX_DEVICE_COUNT)} devices. Others are left out.`}
        />
      )}
      <FilterChips
        label="Show"
        options={filterOptions}
        value={filter}
        onChange={setSelectedFilter}
      />
      <SectionHeader
        title="Devices"
        actionLabel="Sort by signal"
        onAction={sortDevices}
      />
    </>
  );

  return (
    <CardList
      items={orderByAddresses(
        matches.filter(DEVICE_FILTERS[filter].isMatch),
        sortedAddresses,
      )}
      getKey={device => device.address}
      renderRow={device => (
        <DeviceRow
          device={device}
          isStale={isStaleDevice(device, scan.updatedAt)}
          onOpen={openDevice}
        />
      )}
      header={matches.length > 0 ? header : null}
      footer={
        query === '' ? (
          <RowGroup>
            <ArticleRow articleId="bluetooth" />
          </RowGroup>
        ) : null
      }
      emptyState={
        <EmptyState
          icon="magnify"
          tone="neutral"
          title="No matching devices"
          message="Try part of a name, an address, a maker, or a service such as “heart rate”."
        />
      }
    />
  );
};

export default DeviceList;
