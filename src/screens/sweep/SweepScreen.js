import AppHeader from '../../components/AppHeader';
import ObstacleState from '../../components/ObstacleState';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import {useGetSweepTargetQuery} from '../../store/hostQueries';
import NetworkInventory from './NetworkInventory';

const SweepScreen = ({navigation}) => {
  const targetQuery = useGetSweepTargetQuery();
  const target = targetQuery.data;
  const historyAction = {
    icon: 'history',
    label: 'Past sweeps',
    onPress: () => navigation.navigate('SweepHistory'),
  };

  if (target?.obstacle === null && !targetQuery.isError) {
    // The key drops the previous network's hosts, search and filter.
    return (
      <NetworkInventory
        key={target.networkId}
        target={target}
        historyAction={historyAction}
      />
    );
  }
  return (
    <Screen>
      <AppHeader title="Network Sweep" actions={[historyAction]} />
      <QueryView query={targetQuery}>
        {({obstacle}) => (
          <ScrollContent>
            <ObstacleState obstacle={obstacle} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
};

export default SweepScreen;
