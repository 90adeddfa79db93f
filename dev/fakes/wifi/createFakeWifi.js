import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time/units';

const SCAN_DURATION_MS = 1800;
const INITIAL_UPTIME_MS = 5 * HOUR_MS;
const UPTIME_AFTER_REBOOT_MS = MINUTE_MS;
const FOREGROUND_QUOTA = {scanCount: 4, windowMs: 2 * MINUTE_MS};
const BACKGROUND_QUOTA = {scanCount: 1, windowMs: 30 * MINUTE_MS};
const MAX_DRIFT_DB = 3;
const MIN_RELIABLE_RSSI = -85;

const calculateDrift = (bssid, scanIndex) => {
  const phaseStep = 0.5 + (bssid.charCodeAt(bssid.length - 1) % 7) / 10;
  return Math.round(MAX_DRIFT_DB * Math.sin(scanIndex * phaseStep));
};

// Every third scan misses the faintest access points.
const isReceived = ({rssi}, scanIndex) =>
  rssi >= MIN_RELIABLE_RSSI || scanIndex % 3 !== 2;

/** Android's scanner, with its result cache and scan quota. */
export const createFakeWifi = context => {
  const {scenario, disk, clock, appState, simulateLatency} = context;
  const {environment, scanListeners, hasLocationAccess} = context;
  const canListNetworks = scenario.os === 'android';
  const scanner = (disk.wifiScanner ??= {
    bootTime: clock.now() - INITIAL_UPTIME_MS,
    scanCount: 0,
    receivedRows: [],
    staleRows: [],
  });
  let grantedRequests = [];
  let throttleOverride = null;
  let isUnresponsive = false;
  let scanError = null;

  // Each scan adds a millisecond, so timestamps advance under a stopped clock too.
  const getUptimeMs = () => clock.now() - scanner.bootTime + scanner.scanCount;

  const emitSystemScan = async () => {
    if (!canListNetworks || !environment.isWifiEnabled) {
      return;
    }
    const scanIndex = scanner.scanCount++;
    const rows = environment.accessPoints
      .filter(accessPoint => isReceived(accessPoint, scanIndex))
      .map(accessPoint => ({
        ...accessPoint,
        rssi: accessPoint.rssi + calculateDrift(accessPoint.bssid, scanIndex),
        timestampUs: getUptimeMs() * 1000,
      }));
    // A row that was not received stays in the cache for one more scan.
    const receivedBssids = new Set(rows.map(row => row.bssid));
    scanner.staleRows = scanner.receivedRows.filter(
      row => !receivedBssids.has(row.bssid),
    );
    scanner.receivedRows = rows;
    await scanListeners.emit();
  };

  const consumeQuota = () => {
    const now = clock.now();
    const quota = appState.isActive() ? FOREGROUND_QUOTA : BACKGROUND_QUOTA;
    grantedRequests = grantedRequests.filter(
      request => request.expiresAt > now,
    );
    const usedCount = grantedRequests.filter(
      request => request.quota === quota,
    ).length;
    if (usedCount >= quota.scanCount) {
      return false;
    }
    grantedRequests.push({quota, expiresAt: now + quota.windowMs});
    return true;
  };

  const requestScan = async () => {
    if (scanError) {
      throw scanError;
    }
    if (throttleOverride ?? !consumeQuota()) {
      return 'throttled';
    }
    await simulateLatency(SCAN_DURATION_MS);
    if (isUnresponsive) {
      return 'timeout';
    }
    await emitSystemScan();
    return 'completed';
  };

  const getScanResults = async () => ({
    elapsedRealtimeMs: getUptimeMs(),
    rows:
      environment.isWifiEnabled && hasLocationAccess()
        ? [...scanner.receivedRows, ...scanner.staleRows]
        : [],
  });

  const clearScanCache = () => {
    scanner.receivedRows = [];
    scanner.staleRows = [];
  };

  const setAccessPoints = accessPoints => {
    environment.accessPoints = accessPoints;
  };

  const simulator = {
    emitSystemScan,
    clearScanCache,
    setAccessPoints,
    getAccessPoints: () => environment.accessPoints,
    /** `row` is `{ssid, bssid, capabilities, frequencyMhz, rssi}`. A BSSID may repeat. */
    addAccessPoint: row => setAccessPoints([...environment.accessPoints, row]),
    updateAccessPoint: (bssid, changes) =>
      setAccessPoints(
        environment.accessPoints.map(row =>
          row.bssid === bssid ? {...row, ...changes} : row,
        ),
      ),
    removeAccessPoint: bssid =>
      setAccessPoints(
        environment.accessPoints.filter(row => row.bssid !== bssid),
      ),
    /** True refuses every request, false refuses none, and null restores the quota. */
    setThrottled: isThrottled => {
      throttleOverride = isThrottled;
    },
    /** Makes requests time out. */
    setUnresponsive: isNowUnresponsive => {
      isUnresponsive = isNowUnresponsive;
    },
    setScanError: error => {
      scanError = error;
    },
    /** Restarts the timestamps, as a reboot does. */
    resetUptime: () => {
      scanner.bootTime = clock.now() - UPTIME_AFTER_REBOOT_MS;
      clearScanCache();
    },
  };

  return {canListNetworks, requestScan, getScanResults, simulator};
};
