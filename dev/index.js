// The preview's entry point: the same App as on a phone, over simulated hardware.
import './preview/phone.css';

import {AppRegistry} from 'react-native';
import {enableScreens} from 'react-native-screens';
import initSqlJs from 'sql.js';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import App from '../App';
import {registerBackgroundTask} from '../src/services/background/registerBackgroundTask';
import {createRuntime} from '../src/store/createRuntime';
import {EVENT_GROUPS} from './events/index';
import {createFakePlatform} from './fakes/createFakePlatform';
import {createFakeViews} from './fakes/fakeViews';
import {createLatencySimulator} from './preview/createLatencySimulator';
import {loadDisk, persistDisk} from './preview/diskPersistence';
import {readPreviewOptions} from './preview/previewOptions';
import SimulatedScreen from './preview/SimulatedScreen';
import SimulatedVpn from './preview/SimulatedVpn';

// Phones detach inactive screens by default.
enableScreens();

const options = readPreviewOptions(window.location.search);
const latency = createLatencySimulator(options.latencyScale);

const platform = createFakePlatform({
  scenario: options.scenario,
  sqlJs: await initSqlJs({locateFile: () => sqlWasmUrl}),
  disk: await loadDisk(options.scenarioId),
  simulateLatency: latency.simulateLatency,
});
if (options.hasDamagedDatabase) {
  platform.database.simulator.setOpenError(
    new Error('database disk image is malformed'),
  );
}

const runtime = createRuntime({...platform, views: createFakeViews(platform)});
registerBackgroundTask(platform, runtime.services);
const persistence = persistDisk(options.scenarioId, platform, runtime.store);

// The panel and the browser tests control the simulation through this object.
window.simulation = {
  platform,
  services: runtime.services,
  eventGroups: EVENT_GROUPS,
  latency,
  persistence,
};

AppRegistry.registerComponent('Picket', () => () => (
  <SimulatedScreen>
    <App runtime={runtime} />
    <SimulatedVpn
      trafficVpn={platform.trafficVpn}
      hasTraffic={options.latencyScale > 0}
    />
  </SimulatedScreen>
));
AppRegistry.runApplication('Picket', {
  rootTag: document.getElementById('root'),
});
