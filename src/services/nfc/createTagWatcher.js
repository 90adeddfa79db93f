import pLimit from 'p-limit';

/** Owns the single NFC reader, and keeps its starts and stops in order. */
export const createTagWatcher = ({platform, reportError}) => {
  const enqueue = pLimit(1);
  let activeSession = null;

  const stopWatching = async () => {
    if (activeSession !== null) {
      activeSession = null;
      await enqueue(() => platform.nfc.stopReading());
    }
  };

  /**
   * Starts the reader, and returns a function that stops it. `listener` receives
   * `{type: 'tag', tag}` or `{type: 'lost' | 'timeout' | 'cancelled' | 'error'}`.
   * With `usesSystemSheet`, the first event ends the session.
   */
  const watchTags = listener => {
    const session = {listener};
    activeSession = session;
    const emitEvent = event => {
      if (activeSession === session) {
        session.listener(event);
      }
    };
    enqueue(() => platform.nfc.startReading(emitEvent)).catch(() =>
      emitEvent({type: 'error'}),
    );

    return () => {
      if (activeSession === session) {
        stopWatching().catch(reportError);
      }
    };
  };

  return {watchTags, stopWatching};
};
