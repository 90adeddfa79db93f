import {PERMISSION_EXPLANATIONS} from '../domain/system/permissionExplanations';
import {useServices} from '../store/RuntimeProvider';
import {useConfirmation} from './useConfirmation';

const REQUESTABLE_STATUSES = ['requestable', 'approximate'];

/**
 * Returns a dialog element to render, and `ensurePermission(name)`, which
 * explains and then requests a permission that can still be requested. It
 * resolves with the permission's status, or "declined" after "Not now".
 */
export const usePermissionPrompt = () => {
  const {system} = useServices();
  const [dialog, requestConfirmation] = useConfirmation();

  const ensurePermission = async name => {
    const status = await system.checkPermission(name);
    if (!REQUESTABLE_STATUSES.includes(status)) {
      return status;
    }
    const isAccepted = await requestConfirmation({
      ...PERMISSION_EXPLANATIONS[name],
      confirmLabel: 'Continue',
      cancelLabel: 'Not now',
    });
    return isAccepted ? system.requestPermission(name) : 'declined';
  };

  return [dialog, ensurePermission];
};
