import {api} from './api';
import {setLiveState} from './liveSlice';

/** A thunk that drops every cached query and all live state. */
export const resetStore = () => (dispatch, getState) => {
  dispatch(api.util.resetApiState());
  for (const topic of Object.keys(getState().live)) {
    dispatch(setLiveState({topic, state: null}));
  }
};
