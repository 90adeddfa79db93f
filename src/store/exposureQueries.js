import {api, callService} from './api';

export const {useGetExposureResultQuery, useGetRecentExposureResultsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getExposureResult: build.query({
        queryFn: callService(({exposure}, id) => exposure.getResult(id)),
        providesTags: ['ExposureResult'],
      }),
      getRecentExposureResults: build.query({
        queryFn: callService(({exposure}, limit) =>
          exposure.getRecentResults(limit),
        ),
        providesTags: ['ExposureResult'],
      }),
    }),
  });
