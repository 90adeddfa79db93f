import {api, callService} from './api';

export const {
  useGetSweepTargetQuery,
  useGetNetworkHostsQuery,
  useGetHostQuery,
  useGetHostDifferencesQuery,
  useGetLatestSweepQuery,
  useGetRecentSweepsQuery,
  useGetSweepDetailsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getSweepTarget: build.query({
      queryFn: callService(({sweep}) => sweep.getSweepTarget()),
      providesTags: [
        'JoinedNetwork',
        'TrustedNetwork',
        'DeviceStatus',
        'Finding',
      ],
    }),
    getNetworkHosts: build.query({
      queryFn: callService(({hosts}, networkId) =>
        hosts.getNetworkHosts(networkId),
      ),
      providesTags: ['Host'],
    }),
    getHost: build.query({
      queryFn: callService(({hosts}, id) => hosts.getHost(id)),
      providesTags: ['Host'],
    }),
    getHostDifferences: build.query({
      queryFn: callService(({sweepHistory}, filter) =>
        sweepHistory.getHostDifferences(filter),
      ),
      providesTags: ['Scan'],
    }),
    getLatestSweep: build.query({
      queryFn: callService(({sweepHistory}, networkId) =>
        sweepHistory.getLatestSweep(networkId),
      ),
      providesTags: ['Scan', 'Host'],
    }),
    getRecentSweeps: build.query({
      queryFn: callService(({sweepHistory}, limit) =>
        sweepHistory.getRecentSweeps(limit),
      ),
      providesTags: ['Scan', 'Host'],
    }),
    getSweepDetails: build.query({
      queryFn: callService(({sweepHistory}, scanId) =>
        sweepHistory.getSweepDetails(scanId),
      ),
      providesTags: ['Scan', 'Host'],
    }),
  }),
});
