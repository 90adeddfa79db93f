// Runs test/integration/ in isolated namespaces. Arguments are passed to Jest.
import {runIsolated} from './isolation';

process.exitCode = runIsolated([
  'node_modules/jest/bin/jest.js',
  '--config=test/integration/jest.config.js',
  '--runInBand',
  ...process.argv.slice(2),
]);
