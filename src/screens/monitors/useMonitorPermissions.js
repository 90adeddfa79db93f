import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';
import {usePermissionPrompt} from '../../hooks/usePermissionPrompt';
import {useServices} from '../../store/RuntimeProvider';

const ALERTING_TYPES = ['guardian', 'evil_twin'];

/**
 * Returns a dialog element to render, and `requestPermissions(type)`, which asks
 * for what that type of monitor needs. A refusal later shows as a notice.
 */
export const useMonitorPermissions = () => {
  const {system} = useServices();
  const [dialog, ensurePermission] = usePermissionPrompt();

  const requestPermissions = async type => {
    const {hasWifi} = await system.getHardware();
    if (hasWifi && MONITOR_TYPES[type].needsWifi) {
      await ensurePermission('location');
    }
    if (hasWifi && ALERTING_TYPES.includes(type)) {
      await ensurePermission('notifications');
    }
  };

  return [dialog, requestPermissions];
};
