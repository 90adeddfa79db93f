import {api, callService} from './api';

export const {
  useGetBluetoothObstacleQuery,
  useGetLatestBluetoothScanQuery,
  useGetBluetoothScanQuery,
  useGetBluetoothScanSummariesQuery,
  useGetBluetoothDeviceQuery,
  useCountOtherBluetoothScansQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getBluetoothObstacle: build.query({
      queryFn: callService(({bluetooth}, type) => bluetooth.getObstacle(type)),
      providesTags: ['DeviceStatus'],
    }),
    getLatestBluetoothScan: build.query({
      queryFn: callService(({bluetooth}, type) =>
        bluetooth.getLatestScan(type),
      ),
      providesTags: ['BluetoothScan'],
    }),
    getBluetoothScan: build.query({
      queryFn: callService(({bluetooth}, scanId) => bluetooth.getScan(scanId)),
      providesTags: ['BluetoothScan'],
    }),
    getBluetoothScanSummaries: build.query({
      queryFn: callService(({bluetooth}, limit) =>
        bluetooth.getScanSummaries(limit),
      ),
      providesTags: ['BluetoothScan'],
    }),
    getBluetoothDevice: build.query({
      queryFn: callService(({bluetooth}, key) => bluetooth.getDevice(key)),
      providesTags: ['BluetoothScan'],
    }),
    countOtherBluetoothScans: build.query({
      queryFn: callService(({bluetooth}, key) =>
        bluetooth.countOtherScans(key),
      ),
      providesTags: ['BluetoothScan'],
    }),
  }),
});
