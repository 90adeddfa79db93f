import {createFakeEmitter} from '../createFakeEmitter';

export const createFakeAppState = () => {
  const listeners = createFakeEmitter();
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
