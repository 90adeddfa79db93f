import {useCommand} from '../store/useCommand';
import {useConfirmation} from './useConfirmation';

/**
 * Returns a dialog element to render, and a handler that asks for confirmation
 * and then runs `command(services, ...args)`.
 */
export const useDeletion = (
  {title, message = 'This can’t be undone.', confirmLabel = 'Delete'},
  command,
) => {
  const [dialog, requestConfirmation] = useConfirmation();

  const [confirmDeletion] = useCommand(async (...args) => {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title,
      message,
      confirmLabel,
      isDestructive: true,
    });
    if (isConfirmed) {
      await command(...args);
    }
  });

  return [dialog, confirmDeletion];
};
