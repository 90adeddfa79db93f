import {MAX_RECENT_AGE_MS} from '../domain/wifi/accessPoints';
import {api, callService} from './api';

export const {
  useGetTrustedNetworksQuery,
  useGetTrustedNetworkQuery,
  useGetAlarmsQuery,
  useGetAlarmHealthQuery,
  useGetAccessPointsInRangeQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getTrustedNetworks: build.query({
      queryFn: callService(({trustedNetworks}) =>
        trustedNetworks.getTrustedNetworks(),
      ),
      providesTags: ['TrustedNetwork'],
    }),
    getTrustedNetwork: build.query({
      queryFn: callService(({trustedNetworks}, id) =>
        trustedNetworks.getTrustedNetwork(id),
      ),
      providesTags: ['TrustedNetwork'],
    }),
    getAlarms: build.query({
      queryFn: callService(({evilTwin}) => evilTwin.getAlarms()),
      providesTags: ['TrustedNetwork', 'Finding'],
    }),
    getAlarmHealth: build.query({
      queryFn: callService(({evilTwin}) => evilTwin.getAlarmHealth()),
      providesTags: [
        'AlarmCheck',
        'BackgroundStatus',
        'DeviceStatus',
        'JoinedNetwork',
        'Settings',
      ],
    }),
    getAccessPointsInRange: build.query({
      queryFn: callService(({wifi}) =>
        wifi.getRecentAccessPoints({since: Date.now() - MAX_RECENT_AGE_MS}),
      ),
      providesTags: ['WifiScan'],
      keepUnusedDataFor: 0,
    }),
  }),
});
