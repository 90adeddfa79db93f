import {useNavigation} from '@react-navigation/native';

import SectionHeader from '../../components/SectionHeader';
import {formatAge} from '../../domain/time/timeFormat';
import {SECOND_MS} from '../../domain/time/units';
import {getLatestSeenAt, isRecentRow} from '../../domain/wifi/accessPoints';
import {useNow} from '../../hooks/useNow';

const describeAge = (accessPoints, isScanning, now) => {
  const age = formatAge(getLatestSeenAt(accessPoints), now);
  if (!isScanning) {
    return `updated ${age}`;
  }
  return accessPoints.some(row => isRecentRow(row, now))
    ? 'scanning…'
    : `${age}, scanning…`;
};

/** A section header that adds the age of `survey` to `title` and leads to past surveys. */
const SurveyAgeHeader = ({title, survey, isScanning}) => {
  const navigation = useNavigation();
  const now = useNow(SECOND_MS);

  return (
    <SectionHeader
      title={`${title} · ${describeAge(survey.accessPoints, isScanning, now)}`}
      actionLabel="History"
      onAction={() => navigation.navigate('PastSurveys')}
    />
  );
};

export default SurveyAgeHeader;
