import {api, callService} from './api';

export const {useGetCurrentGradeQuery, useGetRecentGradesQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getCurrentGrade: build.query({
        queryFn: callService(({grades}) => grades.getCurrentGrade()),
        providesTags: ['Grade', 'JoinedNetwork', 'DeviceStatus'],
      }),
      getRecentGrades: build.query({
        queryFn: callService(({grades}, limit) =>
          grades.getRecentGrades(limit),
        ),
        providesTags: ['Grade'],
      }),
    }),
  });
