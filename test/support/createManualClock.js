const DEFAULT_START_TIME = Date.UTC(2027, 0, 8, 9, 41);

/** A `platform.clock` that moves only when the test moves it. */
export const createManualClock = (startTime = DEFAULT_START_TIME) => {
  let time = startTime;

  return {
    now: () => time,
    advanceBy: durationMs => {
      time += durationMs;
    },
  };
};
