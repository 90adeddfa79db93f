import {RESULTS} from 'react-native-permissions';

/** Maps a result of react-native-permissions to the platform's permission status. */
export const PERMISSION_STATUSES = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'requestable',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};
