import {api, callService} from './api';

export const {
  useGetNfcObstacleQuery,
  useGetRecentNfcReadsQuery,
  useGetNfcReadQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getNfcObstacle: build.query({
      queryFn: callService(({nfc}) => nfc.getObstacle()),
      providesTags: ['DeviceStatus'],
    }),
    getRecentNfcReads: build.query({
      queryFn: callService(({nfc}, limit) => nfc.getRecentReads(limit)),
      providesTags: ['NfcRead', 'Scan'],
    }),
    getNfcRead: build.query({
      queryFn: callService(({nfc}, id) => nfc.getRead(id)),
      providesTags: ['NfcRead', 'Scan'],
    }),
  }),
});
