import pLimit from 'p-limit';

import {createAlarmNotifier} from './createAlarmNotifier';
import {createAlarmQueries} from './createAlarmQueries';
import {createAlarmStore} from './createAlarmStore';
import {createDetector} from './createDetector';
import {createDetectorStateStore} from './createDetectorStateStore';
import {createNetworkStore} from './createNetworkStore';
import {createTrustedNetworkService} from './createTrustedNetworkService';

/** Builds `trustedNetworks` and `evilTwin`. One queue orders all their writes. */
export const createEvilTwinServices = serviceContext => {
  const enqueue = pLimit(1);
  const stores = {
    networkStore: createNetworkStore(serviceContext),
    alarmStore: createAlarmStore(serviceContext),
    stateStore: createDetectorStateStore(serviceContext),
  };
  const notifier = createAlarmNotifier({...serviceContext, ...stores});
  const context = {...serviceContext, ...stores, enqueue, notifier};
  const detector = createDetector(context);

  const clearCaches = () =>
    enqueue(() => Object.values(stores).forEach(store => store.clearCache()));

  return {
    trustedNetworks: createTrustedNetworkService({...context, detector}),
    evilTwin: {
      ...createAlarmQueries(context),
      evaluateObservation: detector.evaluateObservation,
      subscribeToSuspects: detector.subscribeToSuspects,
      postponeNotifications: notifier.postponeNotifications,
      cancelNotification: notifier.cancelNotification,
      sendTestAlarm: notifier.sendTestAlarm,
      // A query can refill a cache between `stop` and the erasure of the stored data.
      start: clearCaches,
      stop: clearCaches,
    },
  };
};
