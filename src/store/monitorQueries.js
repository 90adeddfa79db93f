import {api, callService} from './api';

export const {useGetWatchStatusQuery} = api.injectEndpoints({
  endpoints: build => ({
    getWatchStatus: build.query({
      queryFn: callService(({background}) => background.getWatchStatus()),
      providesTags: [
        'BackgroundStatus',
        'DeviceStatus',
        'Monitor',
        'Settings',
        'TrustedNetwork',
      ],
    }),
  }),
});
