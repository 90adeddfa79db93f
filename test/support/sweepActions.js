import {createLatencySimulator} from '../../dev/preview/createLatencySimulator';
import {openTab, pressButton, renderApp} from './renderApp';

// By then the café's named hosts have answered, and most ports are unchecked.
const MID_SWEEP_LATENCY_MS = 1200;

/** Starts the first sweep of an untrusted network from the Network tab. */
export const startFirstSweep = async () => {
  await openTab('Network');
  await pressButton('Start sweep');
  await pressButton('Yes, sweep');
};

export const renderSweptCafe = async () => {
  const app = await renderApp({scenarioId: 'cafe'});
  await startFirstSweep();
  return app;
};

/** Renders the café with a sweep that stays half done until `latency.resume()`. */
export const renderRunningSweep = async () => {
  const latency = createLatencySimulator(0);
  const app = await renderApp({
    scenarioId: 'cafe',
    simulateLatency: latency.simulateLatency,
  });
  latency.pauseAfter(MID_SWEEP_LATENCY_MS);
  await startFirstSweep();
  return {...app, latency};
};
