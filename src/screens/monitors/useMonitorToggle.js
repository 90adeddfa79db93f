import {useCommand} from '../../store/useCommand';
import {useMonitorPermissions} from './useMonitorPermissions';

/** Returns a dialog element to render, and `setEnabled(isEnabled)` for the monitor of `type`. */
export const useMonitorToggle = type => {
  const [dialog, requestPermissions] = useMonitorPermissions();

  const [setEnabled] = useCommand(async ({monitors, background}, isEnabled) => {
    if (isEnabled) {
      await requestPermissions(type);
    }
    await monitors.setMonitorEnabled({type, isEnabled});
    background.runDueMonitors();
  });

  return [dialog, setEnabled];
};
