import {api, callService} from './api';

export const {useGetCameraObstacleQuery, useGetRecentQrReadsQuery} =
  api.injectEndpoints({
    endpoints: build => ({
      getCameraObstacle: build.query({
        queryFn: callService(({qr}) => qr.getObstacle()),
        providesTags: ['DeviceStatus'],
      }),
      getRecentQrReads: build.query({
        queryFn: callService(({qr}, limit) => qr.getRecentReads(limit)),
        providesTags: ['QrRead', 'Scan'],
      }),
    }),
  });
