import {api, callService} from './api';

export const {
  useGetPortalStatusQuery,
  useGetPortalCheckQuery,
  useGetRecentPortalChecksQuery,
  useGetPortalPreviewQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getPortalStatus: build.query({
      queryFn: callService(({portal}) => portal.getStatus()),
      providesTags: ['PortalCheck', 'JoinedNetwork', 'DeviceStatus'],
    }),
    getPortalCheck: build.query({
      queryFn: callService(({portal}, id) => portal.getCheck(id)),
      providesTags: ['PortalCheck'],
    }),
    getRecentPortalChecks: build.query({
      queryFn: callService(({portal}, limit) => portal.getRecentChecks(limit)),
      providesTags: ['PortalCheck'],
    }),
    getPortalPreview: build.query({
      queryFn: callService(({portal}, id) => portal.getPreviewHtml(id)),
      providesTags: ['PortalCheck'],
    }),
  }),
});
