import {SECOND_MS} from '../../domain/time/units';
import {useIsScreenActive} from '../../hooks/useIsScreenActive';
import {useGetAlarmHealthQuery} from '../../store/evilTwinQueries';

// Blocking a channel from the notification shade raises no event.
const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Returns the alarm's health, or undefined while it is unread or unreadable. */
export const useAlarmHealth = () => {
  const isActive = useIsScreenActive();
  const {data, isError} = useGetAlarmHealthQuery(undefined, {
    pollingInterval: isActive ? POLL_INTERVAL_MS : 0,
  });
  return isError ? undefined : data;
};
