/** The subscribers to one event of a service. An error in a listener goes to `reportError`. */
export const createListenerSet = reportError => {
  const listeners = new Set();
  const pendingDeliveries = new Set();

  /** Returns the function that removes `listener`. */
  const addListener = listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  /** Calls every listener at once, and resolves when all have finished. Never rejects. */
  const notifyListeners = async (...args) => {
    const callListener = async listener => listener(...args);
    const delivery = Promise.all(
      [...listeners].map(listener => callListener(listener).catch(reportError)),
    );
    pendingDeliveries.add(delivery);
    await delivery;
    pendingDeliveries.delete(delivery);
  };

  return {
    addListener,
    notifyListeners,
    waitForListeners: () => Promise.all([...pendingDeliveries]),
  };
};
