import {
  getQuotaDelayMs,
  MAX_STARTS_PER_WINDOW,
} from '../../domain/bluetooth/scanLimits';

const waitUnlessAborted = (durationMs, signal) =>
  new Promise(resolve => {
    const timer = setTimeout(resolve, durationMs);
    signal.addEventListener('abort', () => {
      clearTimeout(timer);
      resolve();
    });
  });

/** Runs either type of scan on the adapter, within Android's quota of BLE scan starts. */
export const createRadio = ({platform, clock}) => {
  let bleStartTimes = [];

  const getStartDelayMs = type =>
    type === 'ble' && platform.os === 'android'
      ? getQuotaDelayMs(bleStartTimes, clock.now())
      : 0;

  /** Resolves with a `ScanOutcome`. */
  const receiveResults = async ({type, signal, onResult}) => {
    if (type === 'classic') {
      return platform.bluetooth.discoverClassic({signal, onResult});
    }
    const delayMs = getStartDelayMs(type);
    if (delayMs > 0 && !signal.aborted) {
      await waitUnlessAborted(delayMs, signal);
    }
    if (signal.aborted) {
      return 'cancelled';
    }
    bleStartTimes = [...bleStartTimes, clock.now()].slice(
      -MAX_STARTS_PER_WINDOW,
    );
    return platform.bluetooth.scanBle({signal, onResult});
  };

  return {getStartDelayMs, receiveResults};
};
