import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useCallback, useEffect, useState} from 'react';

import BannerHost from '../components/BannerHost';
import {useReducedMotion} from '../hooks/useReducedMotion';
import {useServices} from '../store/RuntimeProvider';
import {usePalette} from '../theme/ThemeProvider';
import {STACK_SCREENS} from './stackScreens';
import TabNavigator from './TabNavigator';

const Stack = createStackNavigator();

// Equal parameters identify a screen, so that opening another record of the same
// type pushes a new screen instead of changing the current one.
const getScreenId = ({params}) => JSON.stringify(params ?? {});

const RootNavigator = () => {
  const {alerts} = useServices();
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);

  const openRoute = useCallback(
    ({name, params}) => navigationRef.navigate(name, params, {pop: true}),
    [navigationRef],
  );

  // The subscription also delivers the tap that launched the app.
  useEffect(
    () => (isReady ? alerts.subscribeToTaps(openRoute) : undefined),
    [isReady, alerts, openRoute],
  );

  const theme = {
    ...DefaultTheme,
    colors: {...DefaultTheme.colors, background: palette.background},
  };
  const screenOptions = {
    headerShown: false,
    cardStyle: {flex: 1},
    ...(isMotionReduced && {animation: 'none'}),
  };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {Object.entries(STACK_SCREENS).map(([name, component]) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            getId={getScreenId}
          />
        ))}
      </Stack.Navigator>
      <BannerHost onOpenRoute={openRoute} />
    </NavigationContainer>
  );
};

export default RootNavigator;
