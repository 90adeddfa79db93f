import pLimit from 'p-limit';

import {createConnectionService} from './createConnectionService';
import {createWifiService} from './createWifiService';

export const createWifiServices = context => {
  // Scans and link changes reach the alarm one at a time.
  const enqueue = pLimit(1);
  const evaluateObservation = observation =>
    enqueue(() => context.evilTwin.evaluateObservation(observation));

  const connection = createConnectionService({...context, evaluateObservation});
  const wifi = createWifiService({...context, evaluateObservation, connection});
  return {connection, wifi};
};
