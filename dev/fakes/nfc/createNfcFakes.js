import {createFakeEmitter} from '../createFakeEmitter';

const READ_DURATION_MS = 120;

export const createNfcFakes = ({scenario, simulateLatency}) => {
  const stateListeners = createFakeEmitter();
  let isEnabled = true;
  let readListener = null;
  let startError = null;

  const emitEvent = async event => {
    await simulateLatency(READ_DURATION_MS);
    const listener = readListener;
    // The system sheet of iOS closes after one event.
    if (scenario.os === 'ios') {
      readListener = null;
    }
    listener?.(event);
  };

  return {
    nfc: {
      isEnabled: async () => {
        if (!scenario.hardware.hasNfc) {
          throw new Error('no nfc support');
        }
        return isEnabled;
      },
      subscribeToStateChanges: stateListeners.subscribe,
      startReading: async listener => {
        if (startError) {
          throw startError;
        }
        readListener = listener;
      },
      stopReading: async () => {
        readListener = null;
      },
      simulator: {
        isReading: () => readListener !== null,
        presentTag: tag => emitEvent({type: 'tag', tag}),
        /** `type` is "lost" or "error", or on iOS "timeout" or "cancelled". */
        failRead: type => emitEvent({type}),
        setEnabled: isNowEnabled => {
          isEnabled = isNowEnabled;
          return stateListeners.emit();
        },
        setStartError: error => {
          startError = error;
        },
      },
    },
  };
};
