import {AppState} from 'react-native';

// iOS reports "inactive" under a permission prompt or the NFC sheet, while the
// app is still on screen and its work must continue.
const isOnScreen = state => state !== 'background';

export const appState = {
  isActive: () => isOnScreen(AppState.currentState),
  subscribe: listener => {
    let wasActive = isOnScreen(AppState.currentState);
    const subscription = AppState.addEventListener('change', state => {
      const isActive = isOnScreen(state);
      if (isActive !== wasActive) {
        wasActive = isActive;
        listener(isActive);
      }
    });
    return () => subscription.remove();
  },
};
