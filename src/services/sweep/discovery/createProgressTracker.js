const DISCOVERY_SHARE = 0.5;
// Until the sweep ends, a late reply can still add work.
const MAX_UNFINISHED_FRACTION = 0.99;

/**
 * Combines discovery and TCP work into one fraction that never decreases. An
 * address is visited several times, so `checkedCount` is that share of `addressCount`.
 */
export const createProgressTracker = ({addressCount, onProgress}) => {
  let discoveryFraction = 0;
  let queuedProbeCount = 0;
  let finishedProbeCount = 0;
  let reportedFraction = -1;

  const reportFraction = fraction => {
    if (fraction > reportedFraction) {
      reportedFraction = fraction;
      const checkedCount = Math.floor(fraction * addressCount);
      onProgress({checkedCount, addressCount, fraction});
    }
  };

  const reportProgress = () => {
    const tcpFraction = finishedProbeCount / Math.max(queuedProbeCount, 1);
    const fraction =
      discoveryFraction *
      (DISCOVERY_SHARE + (1 - DISCOVERY_SHARE) * tcpFraction);
    reportFraction(Math.min(fraction, MAX_UNFINISHED_FRACTION));
  };

  return {
    advanceDiscovery: fraction => {
      discoveryFraction += fraction;
      reportProgress();
    },
    /** Counts `probeCount` TCP probes as pending until `completion` resolves. */
    trackProbes: async (probeCount, completion) => {
      queuedProbeCount += probeCount;
      await completion;
      finishedProbeCount += probeCount;
      reportProgress();
    },
    reportStart: () => reportFraction(0),
    reportCompletion: () => reportFraction(1),
  };
};
