import {createSlice, freeze} from '@reduxjs/toolkit';
import {useSelector} from 'react-redux';

/** In-memory state by topic, as services report it through `onProgress`. */
export const liveSlice = createSlice({
  name: 'live',
  initialState: {},
  reducers: {
    setLiveState: (state, {payload}) => {
      // Immer traverses a value unless it is frozen, and a scan has thousands of rows.
      state[payload.topic] = freeze(payload.state);
    },
  },
});

export const {setLiveState} = liveSlice.actions;

/** Returns the latest state of `topic`, or null. */
export const useLiveState = topic =>
  useSelector(state => state.live[topic] ?? null);

/** True while `topic` has a state. Updates of that state cause no render. */
export const useHasLiveState = topic =>
  useSelector(state => Boolean(state.live[topic]));
