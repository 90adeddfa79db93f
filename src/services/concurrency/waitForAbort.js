export const waitForAbort = signal =>
  new Promise(resolve => {
    if (signal.aborted) {
      resolve();
    }
    signal.addEventListener('abort', resolve);
  });
