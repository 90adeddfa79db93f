import {useEffect} from 'react';

import {useServices} from '../../store/RuntimeProvider';
import {useCommand} from '../../store/useCommand';

/**
 * Repeats an existing audit on mount and whenever the app returns to the
 * foreground. It stays subscribed beneath a row's screen, from which the user
 * goes to system settings. Returns whether a run is pending.
 */
export const useAuditRefresh = () => {
  const {appState} = useServices().system;
  const [refreshAudit, isPending] = useCommand(async ({audit}) => {
    if (await audit.getLatestAudit()) {
      await audit.runAudit();
    }
  });

  useEffect(() => {
    refreshAudit();
    return appState.subscribe(isActive => {
      if (isActive) {
        refreshAudit();
      }
    });
  }, [appState, refreshAudit]);

  return isPending;
};
