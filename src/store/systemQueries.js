import {api, callService} from './api';

export const {
  useGetSettingsQuery,
  useGetHardwareQuery,
  useCheckPermissionQuery,
} = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query({
      queryFn: callService(({settings}) => settings.getSettings()),
      providesTags: ['Settings'],
    }),
    getHardware: build.query({
      queryFn: callService(({system}) => system.getHardware()),
    }),
    checkPermission: build.query({
      queryFn: callService(({system}, name) => system.checkPermission(name)),
      providesTags: ['DeviceStatus'],
    }),
  }),
});
