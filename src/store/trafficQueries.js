import {api, callService} from './api';

// A capture invalidates CaptureSession with each write, but only in the
// foreground. DeviceStatus is invalidated when the app returns to it.
const LIVE_TAGS = ['CaptureSession', 'DeviceStatus'];

export const {
  useGetCaptureSessionQuery,
  useGetCaptureSessionsQuery,
  useGetTrafficActivityQuery,
  useGetTrafficConnectionsQuery,
  useGetTrafficConnectionQuery,
  useGetTrafficAppTotalsQuery,
  useGetTrafficDestinationTotalsQuery,
  useCountKnownDestinationsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getCaptureSession: build.query({
      queryFn: callService(({traffic}, id) => traffic.getSession(id)),
      providesTags: LIVE_TAGS,
    }),
    getCaptureSessions: build.query({
      queryFn: callService(({traffic}, limit) => traffic.getSessions(limit)),
      providesTags: LIVE_TAGS,
    }),
    getTrafficActivity: build.query({
      queryFn: callService(({traffic}, id) => traffic.getActivity(id)),
      providesTags: LIVE_TAGS,
    }),
    getTrafficConnections: build.query({
      queryFn: callService(({traffic}, filter) =>
        traffic.getConnections(filter),
      ),
      // A list that is paused at `maxId` can be long, so only a deletion reloads it.
      providesTags: (result, error, {maxId}) =>
        maxId === null ? LIVE_TAGS : ['Connection'],
      // Each new connection shifts every row, so comparing by index shares nothing.
      structuralSharing: false,
    }),
    getTrafficConnection: build.query({
      queryFn: callService(({traffic}, id) => traffic.getConnection(id)),
      providesTags: LIVE_TAGS,
    }),
    getTrafficAppTotals: build.query({
      queryFn: callService(({traffic}, filter) => traffic.getAppTotals(filter)),
      providesTags: LIVE_TAGS,
    }),
    getTrafficDestinationTotals: build.query({
      queryFn: callService(({traffic}, filter) =>
        traffic.getDestinationTotals(filter),
      ),
      providesTags: LIVE_TAGS,
    }),
    countKnownDestinations: build.query({
      queryFn: callService(({traffic}) => traffic.countKnownDestinations()),
      providesTags: LIVE_TAGS,
    }),
  }),
});
