import notifee, {EventType} from 'react-native-notify-kit';
import {v4 as createUuid} from 'uuid';

/** Returns a notification's `data`. Unlike its id, `tapId` differs between updates. */
export const buildTapData = route => ({
  tapId: createUuid(),
  route: JSON.stringify(route),
});

/**
 * Delivers each notification tap once. notify-kit reports a tap as an event and
 * also keeps it as the initial notification, which a later subscriber receives.
 */
export const createTapRouter = () => {
  const listeners = new Set();
  const deliveredTapIds = new Set();

  const deliverTap = notification => {
    const {tapId, route} = notification.data ?? {};
    if (route && listeners.size > 0 && !deliveredTapIds.has(tapId)) {
      deliveredTapIds.add(tapId);
      listeners.forEach(listener => listener(JSON.parse(route)));
    }
  };

  const handleEvent = async ({type, detail}) => {
    if (type === EventType.PRESS) {
      deliverTap(detail.notification);
    }
  };

  const deliverInitialTap = async () => {
    const initialTap = await notifee.getInitialNotification();
    // Without pressAction, Android has replayed an old launch intent from Recents.
    if (initialTap?.pressAction) {
      deliverTap(initialTap.notification);
    }
  };

  const subscribeToTaps = listener => {
    listeners.add(listener);
    const unsubscribeFromEvents = notifee.onForegroundEvent(handleEvent);
    deliverInitialTap().catch(console.error);
    return () => {
      listeners.delete(listener);
      unsubscribeFromEvents();
    };
  };

  notifee.onBackgroundEvent(handleEvent);

  return {subscribeToTaps};
};
