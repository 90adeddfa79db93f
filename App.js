import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

import ErrorBoundary from './src/components/ErrorBoundary';
import RootNavigator from './src/navigation/RootNavigator';
import CrashScreen from './src/screens/startup/CrashScreen';
import StartupGate from './src/screens/startup/StartupGate';
import RuntimeProvider from './src/store/RuntimeProvider';
import {useGetSettingsQuery} from './src/store/systemQueries';
import ThemeProvider from './src/theme/ThemeProvider';

const ThemedApp = () => {
  const {data: settings} = useGetSettingsQuery();

  return (
    <ThemeProvider theme={settings?.theme}>
      <StatusBar barStyle="light-content" />
      <ErrorBoundary renderFallback={props => <CrashScreen {...props} />}>
        <StartupGate>
          <RootNavigator />
        </StartupGate>
      </ErrorBoundary>
    </ThemeProvider>
  );
};

/** `runtime` comes from `createRuntime(platform)`. The entry point provides the safe area. */
const App = ({runtime}) => (
  <GestureHandlerRootView>
    <RuntimeProvider runtime={runtime}>
      <ThemedApp />
    </RuntimeProvider>
  </GestureHandlerRootView>
);

export default App;
