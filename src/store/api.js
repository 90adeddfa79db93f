import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

/**
 * What a service may pass to `onRecordsChanged`, and a query to `providesTags`.
 * `DeviceStatus` stands for permissions, radios and other system settings.
 */
const RECORD_TYPES = [
  'AlarmCheck',
  'Article',
  'Audit',
  'BackgroundStatus',
  'BluetoothScan',
  'CaptureSession',
  'Connection',
  'DeviceStatus',
  'ExposureResult',
  'Finding',
  'Grade',
  'GuardianEvent',
  'HoneypotEvent',
  'HoneypotPort',
  'Host',
  'JoinedNetwork',
  'Monitor',
  'NfcRead',
  'PortalCheck',
  'QrRead',
  'Report',
  'Scan',
  'Settings',
  'TrustedNetwork',
  'WifiScan',
];

/** The cache of stored records. Each feature injects its endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
  tagTypes: RECORD_TYPES,
  endpoints: () => ({}),
});

/** Turns `call(services, argument)` into an RTK Query `queryFn`. */
export const callService =
  call =>
  async (argument, {extra}) => {
    try {
      return {data: (await call(extra.services, argument)) ?? null};
    } catch (error) {
      return {error: {message: error.message}};
    }
  };
