import {setTimeout as sleep} from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const DEFAULT_TIMEOUT_MS = 30000;

/** Polls until `readValue` returns or resolves with a truthy value, and resolves with it. */
export const waitUntil = async (
  readValue,
  description,
  timeoutMs = DEFAULT_TIMEOUT_MS,
) => {
  const deadline = Date.now() + timeoutMs;
  let value = await readValue();
  while (!value) {
    if (Date.now() > deadline) {
      throw new Error(
        `Timed out after ${timeoutMs} ms waiting for ${description}`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
    value = await readValue();
  }
  return value;
};
