import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {formatAge} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useHasLiveState} from '../../store/liveSlice';
import {useGetReportsQuery} from '../../store/reportQueries';

const ReportsToolCard = () => {
  const navigation = useNavigation();
  const now = useNow();
  const isGenerating = useHasLiveState('report');
  const latestReport = useGetReportsQuery(1).data?.[0];
  const idleStatus = latestReport
    ? `Made ${formatAge(latestReport.createdAt, now)}`
    : 'Share results as a PDF';

  return (
    <ToolCard
      icon="file-chart-outline"
      title="Reports"
      status={isGenerating ? 'Generating…' : idleStatus}
      onPress={() => navigation.navigate('Reports')}
    />
  );
};

export default ReportsToolCard;
