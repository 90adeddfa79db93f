import {useMemo} from 'react';

import {sortHosts} from '../../domain/hosts/hostList';
import {
  useGetLatestSweepQuery,
  useGetNetworkHostsQuery,
} from '../../store/hostQueries';
import {useLiveState} from '../../store/liveSlice';

/** The sorted hosts of a network: those of the running sweep, or else the stored ones. */
export const useInventory = (networkId, sortOrder) => {
  const hostsQuery = useGetNetworkHostsQuery(networkId);
  const {data: latestSweep = null} = useGetLatestSweepQuery(networkId);
  const liveState = useLiveState('sweep');
  const progress = liveState?.networkId === networkId ? liveState : null;

  const unsortedHosts = progress?.hosts ?? hostsQuery.data;
  const hosts = useMemo(
    () => sortHosts(unsortedHosts ?? [], sortOrder),
    [unsortedHosts, sortOrder],
  );

  return {
    hostsQuery,
    hosts,
    progress,
    latestSweep: progress === null ? latestSweep : null,
    isUnswept: progress === null && latestSweep === null && hosts.length === 0,
  };
};
