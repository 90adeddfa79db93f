import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import {useCommand} from '../../store/useCommand';

/** Returns a dialog element to render, and `setAlarmEnabled(isEnabled)`. */
export const useAlarmToggle = networkId => {
  const [permissionDialog, ensurePermission] = usePermissionPrompt();
  const [setAlarmEnabled] = useCommand(async ({trustedNetworks}, isEnabled) => {
    if (isEnabled) {
      await ensurePermission('notifications');
    }
    await trustedNetworks.setAlarmEnabled({id: networkId, isEnabled});
  });
  return [permissionDialog, setAlarmEnabled];
};
