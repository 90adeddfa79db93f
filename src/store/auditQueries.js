import {api, callService} from './api';

export const {
  useGetLatestAuditQuery,
  useGetAuditQuery,
  useGetRecentAuditsQuery,
  useGetAuditResultQuery,
  useGetAuditFindingQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getLatestAudit: build.query({
      queryFn: callService(({audit}) => audit.getLatestAudit()),
      providesTags: ['Audit'],
    }),
    getAudit: build.query({
      queryFn: callService(({audit}, id) => audit.getAudit(id)),
      providesTags: ['Audit'],
    }),
    getRecentAudits: build.query({
      queryFn: callService(({audit}, limit) => audit.getRecentAudits(limit)),
      providesTags: ['Audit'],
    }),
    getAuditResult: build.query({
      queryFn: callService(({audit}, key) => audit.getAuditResult(key)),
      providesTags: ['Audit'],
    }),
    getAuditFinding: build.query({
      queryFn: callService(({audit}, checkId) =>
        audit.getAuditFinding(checkId),
      ),
      providesTags: ['Finding'],
    }),
  }),
});
