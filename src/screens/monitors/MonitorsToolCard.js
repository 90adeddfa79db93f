import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {useWatchSummary} from './useWatchSummary';

const MonitorsToolCard = () => {
  const navigation = useNavigation();
  const summary = useWatchSummary();

  return (
    <ToolCard
      icon="shield-sync-outline"
      tone={summary?.tone}
      title="Monitors"
      status={summary?.shortStatus ?? 'Guardian and scheduled checks'}
      onPress={() => navigation.navigate('Monitors')}
    />
  );
};

export default MonitorsToolCard;
