import {useDispatch} from 'react-redux';

import {setLiveState} from '../store/liveSlice';
import {useServices} from '../store/RuntimeProvider';

/** Returns a function that copies its text to the clipboard and confirms it. */
export const useCopyText = () => {
  const {system} = useServices();
  const dispatch = useDispatch();

  return text => {
    system.copyText(text);
    const banner = {category: 'confirmation', title: 'Copied'};
    dispatch(setLiveState({topic: 'banner', state: banner}));
  };
};
