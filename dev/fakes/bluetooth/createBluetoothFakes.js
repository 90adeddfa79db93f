import {buildAndroidResult, buildIosResult} from './advertisers';
import {
  ADVERTISERS,
  buildAdvertisers,
  CLASSIC_DEVICES,
  TRACKER,
} from './sampleDevices';

const ADVERTISING_INTERVAL_MS = 400;
const DISCOVERY_DURATION_MS = 12000;
const DISCOVERY_TIMEOUT_MS = 30000;
const QUOTA_WINDOW_MS = 30000;
const MAX_STARTS_PER_WINDOW = 5;
const RSSI_VARIATION_DB = 5;

const SITE_ADVERTISERS = {
  home: Object.values(ADVERTISERS),
  cafe: [...Object.values(ADVERTISERS), TRACKER],
  office: buildAdvertisers(300),
};

const varyRssi = (rssi, sequence) =>
  rssi + Math.round(RSSI_VARIATION_DB * Math.sin((sequence * rssi) / 400));

export const createBluetoothFakes = ({scenario, clock, simulateLatency}) => {
  const isAndroid = scenario.os === 'android';
  const buildResult = isAndroid ? buildAndroidResult : buildIosResult;
  const startTimes = [];
  let advertisers = SITE_ADVERTISERS[scenario.site];
  let classicDevices = CLASSIC_DEVICES;
  let isEnabled = !scenario.isAirplaneMode;
  let nextFailure = null;
  let activeScan = null;

  /** Resolves with the outcome that ends the scan. `produceResults(scan)` feeds it. */
  const runScan = ({signal, onResult}, produceResults) =>
    new Promise(resolve => {
      const scan = {onResult, sequence: 0, endScan: resolve};
      const failure = isEnabled ? nextFailure : 'adapter_off';
      activeScan = scan;
      nextFailure = null;
      signal.addEventListener('abort', () => resolve('cancelled'));
      if (signal.aborted) {
        resolve('cancelled');
      } else if (failure === 'timeout') {
        simulateLatency(DISCOVERY_TIMEOUT_MS).then(() => resolve(failure));
      } else if (failure) {
        resolve(failure);
      } else {
        produceResults(scan);
      }
    }).finally(() => {
      clearInterval(activeScan.timer);
      activeScan = null;
    });

  const emitAdvertisements = () => {
    const sequence = activeScan.sequence++;
    for (const advertiser of advertisers) {
      const rssi = varyRssi(advertiser.rssi, sequence);
      activeScan.onResult(buildResult({...advertiser, rssi}, sequence));
    }
  };

  const produceAdvertisements = scan => {
    const recentStarts = startTimes.filter(
      time => clock.now() - time < QUOTA_WINDOW_MS,
    );
    // Over the quota, Android reports neither results nor an error.
    if (!isAndroid || recentStarts.length < MAX_STARTS_PER_WINDOW) {
      startTimes.push(clock.now());
      scan.timer = setInterval(emitAdvertisements, ADVERTISING_INTERVAL_MS);
    }
  };

  const produceClassicDevices = async scan => {
    const stepMs = DISCOVERY_DURATION_MS / (classicDevices.length + 1);
    for (const device of classicDevices) {
      await simulateLatency(stepMs);
      if (activeScan === scan) {
        scan.onResult(device);
      }
    }
    await simulateLatency(stepMs);
    scan.endScan('completed');
  };

  return {
    bluetooth: {
      isEnabled: async () => isEnabled,
      scanBle: options => runScan(options, produceAdvertisements),
      discoverClassic: async options =>
        isAndroid ? runScan(options, produceClassicDevices) : 'unsupported',
      simulator: {
        isScanning: () => activeScan !== null,
        /** Delivers one extra advertisement per device to the running scan. */
        emitAdvertisements,
        addAdvertisers: addedAdvertisers => {
          advertisers = [...advertisers, ...addedAdvertisers];
        },
        removeAllDevices: () => {
          advertisers = [];
          classicDevices = [];
        },
        setEnabled: isNowEnabled => {
          isEnabled = isNowEnabled;
          if (!isEnabled) {
            activeScan?.endScan('adapter_off');
          }
        },
        /** `outcome` is a `ScanOutcome`. */
        failNextScan: outcome => {
          nextFailure = outcome;
        },
      },
    },
  };
};
