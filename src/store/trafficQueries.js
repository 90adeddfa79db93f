import {api, callService} from './api';

// A capture invalidates nothing in the background. DeviceStatus is invalidated
// when the app returns, which brings these queries up to date.
const SESSION_TAGS = ['CaptureSession', 'DeviceStatus'];
const CONNECTION_TAGS = ['Connection', 'DeviceStatus'];

export const {
  useGetCaptureSessionQuery,
  useGetCaptureSessionsQuery,
  useGetTrafficActivityQuery,
  useGetTrafficConnectionsQuery,
  useGetTrafficConnectionQuery,
  useGetTrafficAppTotalsQuery,
  useCountKnownDestinationsQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getCaptureSession: build.query({
      queryFn: callService(({traffic}, id) => traffic.getSession(id)),
      providesTags: SESSION_TAGS,
    }),
    getCaptureSessions: build.query({
      queryFn: callService(({traffic}, limit) => traffic.getSessions(limit)),
      providesTags: SESSION_TAGS,
    }),
    getTrafficActivity: build.query({
      queryFn: callService(({traffic}, id) => traffic.getActivity(id)),
      providesTags: CONNECTION_TAGS,
    }),
    getTrafficConnections: build.query({
      queryFn: callService(({traffic}, filter) =>
        traffic.getConnections(filter),
      ),
      providesTags: CONNECTION_TAGS,
      // Each new connection shifts every row, so comparing by index shares nothing.
      structuralSharing: false,
    }),
    getTrafficConnection: build.query({
      queryFn: callService(({traffic}, id) => traffic.getConnection(id)),
      providesTags: CONNECTION_TAGS,
    }),
    getTrafficAppTotals: build.query({
      queryFn: callService(({traffic}, filter) => traffic.getAppTotals(filter)),
      providesTags: CONNECTION_TAGS,
    }),
    countKnownDestinations: build.query({
      queryFn: callService(({traffic}) => traffic.countKnownDestinations()),
      providesTags: CONNECTION_TAGS,
    }),
  }),
});
