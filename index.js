import './src/native/core/polyfills';

import {AppRegistry} from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import App from './App';
import {name as appName} from './app.json';
import {createNativePlatform} from './src/native/createNativePlatform';
import {registerBackgroundTask} from './src/services/background/registerBackgroundTask';
import {createRuntime} from './src/store/createRuntime';

// The screens and the background task share one runtime.
const platform = createNativePlatform();
const runtime = createRuntime(platform);

const Root = () => (
  <SafeAreaProvider initialMetrics={initialWindowMetrics}>
    <App runtime={runtime} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundTask(platform, runtime.services);
