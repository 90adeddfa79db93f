import {configureStore} from '@reduxjs/toolkit';

import {createServices} from '../services/createServices';
import {api} from './api';
import {liveSlice, setLiveState} from './liveSlice';

/**
 * Builds the services and the store for `platform` and connects them, so that a
 * write from any entry point, including the headless task, refreshes open screens.
 */
export const createRuntime = platform => {
  const services = createServices({
    platform,
    onRecordsChanged: recordTypes => {
      store.dispatch(api.util.invalidateTags(recordTypes));
    },
    onProgress: (topic, state) => {
      store.dispatch(setLiveState({topic, state}));
    },
  });

  const store = configureStore({
    reducer: {[api.reducerPath]: api.reducer, live: liveSlice.reducer},
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {services}},
        // Both checks traverse every cached list on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
    // The default batches on animation frames, which stop in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({autoBatch: {type: 'tick'}}),
  });

  return {services, store, views: platform.views};
};
