import {useMemo, useState} from 'react';

import CardList from '../../components/CardList';
import FilterChips from '../../components/FilterChips';
import Footnote from '../../components/Footnote';
import ObstacleNotice from '../../components/ObstacleNotice';
import {describeNetworkRoles} from '../../domain/hosts/hostLabels';
import {
  filterHosts,
  HOST_FILTERS,
  searchHosts,
} from '../../domain/hosts/hostList';
import {getIncompleteSweepObstacle} from '../../domain/hosts/sweepLabels';
import {buildClippedObstacle} from '../../domain/hosts/sweepObstacles';
import {formatNumber} from '../../domain/text/numberFormat';
import HostRow from './HostRow';
import NoHostsState from './NoHostsState';
import UnidentifiedNetworkNotice from './UnidentifiedNetworkNotice';

const buildFilterOptions = hosts =>
  Object.keys(HOST_FILTERS)
    .map(filter => ({filter, count: filterHosts(hosts, filter).length}))
    .filter(({count}) => count > 0)
    .map(({filter, count}) => ({
      value: filter,
      label: `${HOST_FILTERS[filter].label} ${formatNumber(count)}`,
    }));

const HostList = ({target, inventory, searchText, onStart}) => {
  const {link, range} = target;
  const {hosts, progress, latestSweep} = inventory;
  const [selectedFilter, setSelectedFilter] = useState('all');

  const matchingHosts = useMemo(
    () => searchHosts(hosts, searchText),
    [hosts, searchText],
  );
  const filterOptions = buildFilterOptions(matchingHosts);
  const filter = filterOptions.some(option => option.value === selectedFilter)
    ? selectedFilter
    : (filterOptions[0]?.value ?? 'all');
  const obstacle = latestSweep && getIncompleteSweepObstacle(latestSweep);

  const header = (
    <>
      {obstacle && hosts.length > 0 && <ObstacleNotice obstacle={obstacle} />}
      {range.isClipped && searchText === '' && (
        <ObstacleNotice
          tone="low"
          obstacle={buildClippedObstacle(range.sweepCidr)}
        />
      )}
      {link.bssid === null && searchText === '' && (
        <UnidentifiedNetworkNotice />
      )}
      {filterOptions.length > 0 && (
        <FilterChips
          label="Show"
          options={filterOptions}
          value={filter}
          onChange={setSelectedFilter}
        />
      )}
    </>
  );
  const footer = (
    <Footnote icon="cellphone">
      This phone is {link.ip} and isn’t listed.
    </Footnote>
  );

  const renderRow = host => (
    <HostRow
      host={host}
      roles={host.isPresent ? describeNetworkRoles(host, link) : ''}
      isLive={progress !== null}
      isStale={!host.isPresent || host.lastSeen < latestSweep?.startedAt}
    />
  );

  return (
    <CardList
      items={filterHosts(matchingHosts, filter)}
      getKey={host => host.id ?? host.ip}
      renderRow={renderRow}
      header={header}
      footer={hosts.length > 0 && searchText === '' && footer}
      emptyState={
        <NoHostsState
          inventory={inventory}
          obstacle={obstacle}
          onStart={onStart}
        />
      }
      onRefresh={onStart}
    />
  );
};

export default HostList;
