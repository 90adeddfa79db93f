import {useNavigation} from '@react-navigation/native';

import ToolCard from '../../components/ToolCard';
import {getExposureVerdict} from '../../domain/exposure/exposureLabels';
import {useGetRecentExposureResultsQuery} from '../../store/exposureQueries';

const describeResult = result =>
  result.found ? 'Last check found a leak' : 'No leak in last check';

const ExposureToolCard = () => {
  const navigation = useNavigation();
  const {data: [result] = []} = useGetRecentExposureResultsQuery(1);

  return (
    <ToolCard
      icon="email-search-outline"
      tone={result ? getExposureVerdict(result).tone : 'primary'}
      title="Exposure Check"
      status={result ? describeResult(result) : 'E-mail and password'}
      onPress={() => navigation.navigate('Exposure')}
    />
  );
};

export default ExposureToolCard;
