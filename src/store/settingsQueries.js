import {api, callService} from './api';

export const {useGetBlockedAlertCategoriesQuery} = api.injectEndpoints({
  endpoints: build => ({
    getBlockedAlertCategories: build.query({
      queryFn: callService(({settings}) =>
        settings.getBlockedAlertCategories(),
      ),
      providesTags: ['DeviceStatus'],
    }),
  }),
});
