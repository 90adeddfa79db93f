import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import SectionHeader from '../../components/SectionHeader';
import {
  describeDifference,
  DIFFERENCE_TYPES,
} from '../../domain/hosts/sweepLabels';
import {formatDateTime} from '../../domain/time/timeFormat';
import {useNow} from '../../hooks/useNow';
import {useGetHostDifferencesQuery} from '../../store/hostQueries';

const MAX_ROW_COUNT = 5;

const HostHistory = ({hostId}) => {
  const now = useNow();
  const {data: differences = []} = useGetHostDifferencesQuery({
    hostId,
    limit: MAX_ROW_COUNT,
  });

  return (
    differences.length > 0 && (
      <>
        <SectionHeader title="Recent changes" />
        <RowGroup>
          {differences.map(difference => (
            <ListRow
              key={difference.scanId}
              icon={DIFFERENCE_TYPES[difference.type].icon}
              tone={DIFFERENCE_TYPES[difference.type].tone}
              title={describeDifference(difference)}
              subtitle={formatDateTime(difference.at, now)}
            />
          ))}
        </RowGroup>
      </>
    )
  );
};

export default HostHistory;
