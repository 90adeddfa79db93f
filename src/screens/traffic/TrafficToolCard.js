import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {describeCounts} from '../../domain/traffic/trafficLabels';
import {useLiveState} from '../../store/liveSlice';
import {useServices} from '../../store/RuntimeProvider';
import {useGetCaptureSessionsQuery} from '../../store/trafficQueries';

const TrafficToolCard = () => {
  const navigation = useNavigation();
  const {isSupported} = useServices().traffic;
  const capture = useLiveState('traffic');
  const {data: sessions} = useGetCaptureSessionsQuery(1);
  const runningSession = sessions?.find(({id}) => id === capture?.sessionId);

  return (
    <ToolCard
      icon="swap-vertical"
      tone={runningSession ? 'pass' : 'primary'}
      title="Traffic Monitor"
      status={
        runningSession
          ? `On · ${describeCounts(runningSession)}`
          : 'See where apps connect'
      }
      unavailableReason={isSupported ? null : 'iPhone doesn’t allow this'}
      onPress={() => navigation.navigate('Traffic')}
    />
  );
};

export default TrafficToolCard;
