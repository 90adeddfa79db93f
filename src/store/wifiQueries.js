import {api, callService} from './api';

export const {
  useGetConnectionQuery,
  useGetScanObstacleQuery,
  useGetSurveyQuery,
  useGetSurveySummariesQuery,
  useGetSurveyWithBssidQuery,
  useGetRecentSignalHistoriesQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getConnection: build.query({
      queryFn: callService(({connection}) => connection.getConnection()),
      // An evil-twin finding can withdraw the link's trust.
      providesTags: [
        'JoinedNetwork',
        'TrustedNetwork',
        'DeviceStatus',
        'Finding',
      ],
    }),
    getScanObstacle: build.query({
      queryFn: callService(({wifi}) => wifi.getScanObstacle()),
      providesTags: ['JoinedNetwork', 'DeviceStatus'],
    }),
    getSurvey: build.query({
      queryFn: callService(({wifi}, surveyId) =>
        surveyId ? wifi.getSurvey(surveyId) : wifi.getLatestSurvey(),
      ),
      providesTags: ['WifiScan'],
    }),
    getSurveySummaries: build.query({
      queryFn: callService(({wifi}, limit) => wifi.getSurveySummaries(limit)),
      providesTags: ['WifiScan'],
    }),
    getSurveyWithBssid: build.query({
      queryFn: callService(({wifi}, {bssid, surveyId}) =>
        surveyId
          ? wifi.getSurvey(surveyId)
          : wifi.getLatestSurveyWithBssid(bssid),
      ),
      providesTags: ['WifiScan'],
    }),
    getRecentSignalHistories: build.query({
      queryFn: callService(({wifi}, filter) =>
        wifi.getRecentSignalHistories(filter),
      ),
      providesTags: ['WifiScan'],
    }),
  }),
});
