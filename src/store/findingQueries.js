import {api, callService} from './api';

export const {
  useGetFindingQuery,
  useGetFindingSummariesQuery,
  useCountFindingsBySeverityQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getFinding: build.query({
      queryFn: callService(({findings}, id) => findings.getFinding(id)),
      providesTags: ['Finding'],
    }),
    getFindingSummaries: build.query({
      queryFn: callService(({findings}, filter) =>
        findings.getFindingSummaries(filter),
      ),
      providesTags: ['Finding'],
    }),
    countFindingsBySeverity: build.query({
      queryFn: callService(({findings}, status) =>
        findings.countFindingsBySeverity(status),
      ),
      providesTags: ['Finding'],
    }),
  }),
});
