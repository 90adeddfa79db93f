import {useEffect} from 'react';

import {useCommand} from '../../store/useCommand';

/** Cancels the notification of `finding` when its screen opens and when it is closed. */
export const useNotificationDismissal = ({subject, status}) => {
  const [cancelNotification] = useCommand(({evilTwin}) =>
    evilTwin.cancelNotification(subject),
  );

  useEffect(() => {
    cancelNotification();
  }, [cancelNotification]);

  // A finding that reopens has just posted a notification, which must stay.
  useEffect(() => {
    if (status !== 'open') {
      cancelNotification();
    }
  }, [status, cancelNotification]);
};
