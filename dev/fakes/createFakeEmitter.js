export const createFakeEmitter = () => {
  const listeners = new Set();

  return {
    subscribe: listener => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    /** Resolves once every listener has finished. */
    emit: event => Promise.all([...listeners].map(listener => listener(event))),
    hasListeners: () => listeners.size > 0,
  };
};
