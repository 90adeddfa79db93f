import {createFakeEmitter} from '../createFakeEmitter';

export const createFakeNotifications = permissions => {
  const tapListeners = createFakeEmitter();
  const displayedById = new Map();
  const history = [];
  let launchRoute = null;

  return {
    displayNotification: async notification => {
      // The system drops a notification silently without the permission.
      if (permissions.simulator.getStatus('notifications') === 'granted') {
        displayedById.set(notification.id, notification);
        history.push(notification);
      }
    },
    cancelNotification: async id => {
      displayedById.delete(id);
    },
    cancelAllNotifications: async () => displayedById.clear(),
    isCategoryBlocked: async () =>
      permissions.simulator.getStatus('notifications') !== 'granted',
    subscribeToTaps: listener => {
      if (launchRoute) {
        listener(launchRoute);
        launchRoute = null;
      }
      return tapListeners.subscribe(listener);
    },
    simulator: {
      /** The notifications now in the shade. */
      getDisplayed: () => [...displayedById.values()],
      /** Every notification posted, updates included. */
      getHistory: () => history,
      tapNotification: async id => {
        const {route} = displayedById.get(id);
        displayedById.delete(id);
        launchRoute = tapListeners.hasListeners() ? null : route;
        await tapListeners.emit(route);
      },
    },
  };
};
