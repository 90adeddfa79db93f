import {api, callService} from './api';

export const {
  useGetHoneypotStatusQuery,
  useGetHoneypotSourcesQuery,
  useGetHoneypotEventsQuery,
  useGetHoneypotEventQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getHoneypotStatus: build.query({
      queryFn: callService(({honeypot}) => honeypot.getStatus()),
      providesTags: [
        'BackgroundStatus',
        'DeviceStatus',
        'HoneypotPort',
        'Settings',
      ],
    }),
    getHoneypotSources: build.query({
      queryFn: callService(({honeypot}, limit) => honeypot.getSources(limit)),
      providesTags: ['HoneypotEvent', 'Host'],
    }),
    getHoneypotEvents: build.query({
      queryFn: callService(({honeypot}, filter) => honeypot.getEvents(filter)),
      providesTags: ['HoneypotEvent', 'Host'],
    }),
    getHoneypotEvent: build.query({
      queryFn: callService(({honeypot}, id) => honeypot.getEvent(id)),
      providesTags: ['Finding', 'HoneypotEvent', 'Host'],
    }),
  }),
});
