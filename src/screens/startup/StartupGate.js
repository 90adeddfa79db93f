import {useCallback, useEffect, useState} from 'react';
import {View} from 'react-native';

import {useServices} from '../../store/RuntimeProvider';
import {createThemedStyles} from '../../theme/createThemedStyles';
import DatabaseErrorScreen from './DatabaseErrorScreen';

/** Renders `children` once the database is open and the services have started. */
const StartupGate = ({children}) => {
  const styles = useStyles();
  const {lifecycle} = useServices();
  const [startup, setStartup] = useState({status: 'pending'});

  const trackStartup = useCallback(async completion => {
    setStartup({status: 'pending'});
    try {
      await completion;
      setStartup({status: 'ready'});
    } catch (error) {
      setStartup({status: 'failed', error});
    }
  }, []);

  useEffect(() => {
    trackStartup(lifecycle.startApp());
  }, [lifecycle, trackStartup]);

  if (startup.status === 'failed') {
    return (
      <DatabaseErrorScreen
        error={startup.error}
        onRetry={() => trackStartup(lifecycle.startApp())}
        onReset={() => trackStartup(lifecycle.resetDatabase())}
      />
    );
  }
  return startup.status === 'ready' ? (
    children
  ) : (
    <View style={styles.launchBackground} />
  );
};

const useStyles = createThemedStyles(palette => ({
  launchBackground: {flex: 1, backgroundColor: palette.header},
}));

export default StartupGate;
