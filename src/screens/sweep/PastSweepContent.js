import {useMemo, useState} from 'react';

import CardList from '../../components/CardList';
import DetailRow from '../../components/DetailRow';
import FilterChips from '../../components/FilterChips';
import Notice from '../../components/Notice';
import ObstacleNotice from '../../components/ObstacleNotice';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {describeNetworkRoles} from '../../domain/hosts/hostLabels';
import {sortHosts} from '../../domain/hosts/hostList';
import {
  buildAddressRows,
  describeSweepResult,
  getIncompleteSweepObstacle,
} from '../../domain/hosts/sweepLabels';
import {buildClippedObstacle} from '../../domain/hosts/sweepObstacles';
import {formatNumber} from '../../domain/text/numberFormat';
import HostDifferenceRow from './HostDifferenceRow';
import HostRow from './HostRow';

const getResultNotice = sweep => {
  const obstacle = getIncompleteSweepObstacle(sweep);
  if (obstacle !== null) {
    const {icon, title, message} = obstacle;
    return {tone: 'medium', icon, title, message};
  }
  return {
    tone: 'primary',
    icon: sweep.isBaseline ? 'flag-outline' : 'compare-horizontal',
    title: describeSweepResult(sweep),
    message: sweep.isBaseline
      ? 'Devices that turn up after it count as new.'
      : 'Since the previous full sweep.',
  };
};

const PastSweepContent = ({sweep}) => {
  const {hosts, differingHosts} = sweep;
  const [selectedView, setSelectedView] = useState('changes');
  const view = differingHosts.length > 0 ? selectedView : 'all';
  const listedHosts = useMemo(
    () => sortHosts(view === 'changes' ? differingHosts : hosts, 'address'),
    [view, differingHosts, hosts],
  );

  const header = (
    <>
      <Notice {...getResultNotice(sweep)} />
      {sweep.isClipped && (
        <ObstacleNotice
          tone="low"
          obstacle={buildClippedObstacle(sweep.cidr)}
        />
      )}
      {differingHosts.length > 0 && (
        <FilterChips
          label="Show"
          options={[
            {
              value: 'changes',
              label: `Changes ${formatNumber(differingHosts.length)}`,
            },
            {value: 'all', label: `All devices ${formatNumber(hosts.length)}`},
          ]}
          value={view}
          onChange={setSelectedView}
        />
      )}
    </>
  );
  const footer = (
    <>
      <SectionHeader title="Network" />
      <RowGroup>
        {buildAddressRows(sweep).map(row => (
          <DetailRow key={row.label} {...row} />
        ))}
      </RowGroup>
    </>
  );

  const renderRow = host =>
    view === 'changes' ? (
      <HostDifferenceRow host={host} />
    ) : (
      <HostRow host={host} roles={describeNetworkRoles(host, sweep)} />
    );

  return (
    <CardList
      items={listedHosts}
      renderRow={renderRow}
      header={header}
      footer={footer}
    />
  );
};

export default PastSweepContent;
