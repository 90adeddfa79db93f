/** Settles like the first of `promises`, or resolves with "timeout" after `timeoutMs`. */
export const raceWithTimeout = (promises, timeoutMs) => {
  let timer;
  const timeout = new Promise(resolve => {
    timer = setTimeout(() => resolve('timeout'), timeoutMs);
  });
  return Promise.race([...promises, timeout]).finally(() =>
    clearTimeout(timer),
  );
};
