import {api, callService} from './api';

export const {useGetWatchStatusQuery, useGetGuardianEventsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getWatchStatus: build.query({
        queryFn: callService(({background}) => background.getWatchStatus()),
        providesTags: [
          'BackgroundStatus',
          'DeviceStatus',
          'JoinedNetwork',
          'Monitor',
          'Settings',
          'TrustedNetwork',
        ],
      }),
      getGuardianEvents: build.query({
        queryFn: callService(({guardian}, limit) => guardian.getEvents(limit)),
        providesTags: ['GuardianEvent'],
      }),
    }),
  });
