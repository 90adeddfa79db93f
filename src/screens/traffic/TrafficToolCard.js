import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {STOP_NOTICES} from '../../domain/traffic/sessionNotices';
import {describeCounts} from '../../domain/traffic/trafficLabels';
import {useServices} from '../../store/RuntimeProvider';
import {useGetCaptureSessionsQuery} from '../../store/trafficQueries';

const describeSession = session => {
  if (session?.state === 'running') {
    return {tone: 'pass', status: `On · ${describeCounts(session)}`};
  }
  if (session?.state === 'error') {
    return {tone: 'medium', status: STOP_NOTICES[session.stopReason].title};
  }
  return {tone: 'primary', status: 'See where apps connect'};
};

const TrafficToolCard = () => {
  const navigation = useNavigation();
  const {isSupported} = useServices().traffic;
  const {data: sessions} = useGetCaptureSessionsQuery(1);

  return (
    <ToolCard
      icon="swap-vertical"
      {...describeSession(sessions?.[0])}
      title="Traffic Monitor"
      unavailableReason={isSupported ? null : 'iPhone doesn’t allow this'}
      onPress={() => navigation.navigate('Traffic')}
    />
  );
};

export default TrafficToolCard;
