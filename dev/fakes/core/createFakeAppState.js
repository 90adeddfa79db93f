import {createListenerSet} from '../createListenerSet';

export const createFakeAppState = () => {
  const listeners = createListenerSet();
  let isActive = true;

  return {
    isActive: () => isActive,
    subscribe: listeners.subscribe,
    simulator: {
      setActive: isNowActive => {
        isActive = isNowActive;
        return listeners.emit(isActive);
      },
    },
  };
};
