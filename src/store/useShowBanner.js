import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import {setLiveState} from './liveSlice';

/** Returns a stable function that shows `{category, title, body?}` as the banner. Null hides it. */
export const useShowBanner = () => {
  const dispatch = useDispatch();
  return useCallback(
    banner => dispatch(setLiveState({topic: 'banner', state: banner})),
    [dispatch],
  );
};
