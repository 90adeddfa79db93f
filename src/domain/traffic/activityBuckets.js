import {SECOND_MS} from '../time/units';

const BUCKET_COUNT = 40;
export const LIVE_BUCKET_MS = 3 * SECOND_MS;

const buildBuckets = (startTime, bucketMs) => ({
  bucketMs,
  startTimes: Array.from(
    {length: BUCKET_COUNT},
    (_, index) => startTime + index * bucketMs,
  ),
});

/** The chart's time ranges: the last two minutes of a running session, or all of a finished one. */
export const getActivityBuckets = ({startedAt, stoppedAt}, now) => {
  if (stoppedAt !== null) {
    const durationMs = Math.max(0, stoppedAt - startedAt);
    return buildBuckets(startedAt, Math.floor(durationMs / BUCKET_COUNT) + 1);
  }
  // Aligning to the start keeps a bar's height constant while it moves left.
  const currentIndex = Math.floor((now - startedAt) / LIVE_BUCKET_MS);
  const firstIndex = Math.max(0, currentIndex - BUCKET_COUNT + 1);
  return buildBuckets(startedAt + firstIndex * LIVE_BUCKET_MS, LIVE_BUCKET_MS);
};
