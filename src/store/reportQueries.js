import {api, callService} from './api';

export const {useGetReportsQuery, useGetReportNetworksQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getReports: build.query({
        queryFn: callService(({reports}, limit) => reports.getReports(limit)),
        providesTags: ['Report'],
      }),
      getReportNetworks: build.query({
        queryFn: callService(({reports}) => reports.getNetworks()),
        providesTags: ['JoinedNetwork', 'Scan'],
      }),
    }),
  });
