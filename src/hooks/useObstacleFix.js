import {useNavigation} from '@react-navigation/native';

import {useCommand} from '../store/useCommand';
import {usePermissionPrompt} from './usePermissionPrompt';

// With these statuses the system shows no further prompt.
const SETTINGS_ONLY_STATUSES = ['blocked', 'approximate'];

/**
 * Returns a dialog element to render, and `applyFix(fix)` for an obstacle's `fix`.
 * `onGranted` runs after the user grants the permission that the fix names.
 */
export const useObstacleFix = onGranted => {
  const navigation = useNavigation();
  const [dialog, ensurePermission] = usePermissionPrompt();

  const [applyFix] = useCommand(async ({system}, fix) => {
    if (fix.route) {
      navigation.navigate(fix.route.name, fix.route.params, {pop: true});
    } else if (fix.settingsPage) {
      await system.openSettingsPage(fix.settingsPage);
    } else {
      const previousStatus = await system.checkPermission(fix.permission);
      const status = await ensurePermission(fix.permission);
      if (status === 'granted') {
        onGranted?.();
      } else if (
        status === previousStatus &&
        SETTINGS_ONLY_STATUSES.includes(status)
      ) {
        // A changed status is the answer that the user has just given.
        await system.openSettingsPage('app');
      }
    }
  });

  return [dialog, applyFix];
};
