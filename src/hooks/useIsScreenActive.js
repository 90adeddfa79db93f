import {useIsFocused} from '@react-navigation/native';
import {useSyncExternalStore} from 'react';

import {useServices} from '../store/RuntimeProvider';

/** True while the screen is focused and the app is in the foreground. */
export const useIsScreenActive = () => {
  const {appState} = useServices().system;
  const isAppActive = useSyncExternalStore(
    appState.subscribe,
    appState.isActive,
  );
  const isFocused = useIsFocused();
  return isAppActive && isFocused;
};
