import {useEffect, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch} from 'react-redux';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {resetStore} from '../../store/resetStore';
import {useCommand} from '../../store/useCommand';
import {usePalette} from '../../theme/ThemeProvider';

/**
 * Erases all data when it mounts. It must be the only route, so that no other
 * screen reads old records back into a service or keeps them on display.
 */
const ErasureScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const insets = useSafeAreaInsets();
  const palette = usePalette();
  const [status, setStatus] = useState('pending');

  const [eraseAllData] = useCommand(async ({erasure}) => {
    setStatus('pending');
    const [result] = await Promise.allSettled([erasure.eraseAllData()]);
    dispatch(resetStore());
    setStatus(result.status);
  });

  useEffect(() => {
    eraseAllData();
  }, [eraseAllData]);

  const openHome = () => navigation.reset({routes: [{name: 'Tabs'}]});

  return (
    <Screen>
      <View style={{height: insets.top, backgroundColor: palette.header}} />
      <ScrollContent>
        {status === 'pending' && <LoadingState message="Erasing your data…" />}
        {status === 'fulfilled' && (
          <EmptyState
            icon="check"
            tone="pass"
            title="All data erased"
            message="Picket has stopped watching. Reports that you shared with other apps are still in those apps."
            actionLabel="Start over"
            onAction={openHome}
          />
        )}
        {status === 'rejected' && (
          <EmptyState
            icon="alert-circle-outline"
            tone="medium"
            title="Couldn’t erase everything"
            message="Some of your data may still be on this phone. Try again, or uninstall Picket to remove it."
            actionLabel="Try again"
            onAction={eraseAllData}>
            <Button variant="secondary" label="Go to Home" onPress={openHome} />
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
};

export default ErasureScreen;
