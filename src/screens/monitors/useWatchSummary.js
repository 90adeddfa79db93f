import {describeWatch} from '../../domain/monitors/describeWatch';
import {useNow} from '../../hooks/useNow';
import {useGetWatchStatusQuery} from '../../store/monitorQueries';

/** Returns the `describeWatch` result, or null while it loads or no monitor is on. */
export const useWatchSummary = () => {
  const {data: watchStatus} = useGetWatchStatusQuery();
  const now = useNow();
  return watchStatus ? describeWatch(watchStatus, now) : null;
};
