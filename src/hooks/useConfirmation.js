import ConfirmationDialog from '../components/ConfirmationDialog';
import {useModalPrompt} from './useModalPrompt';

/**
 * Returns a dialog element to render, and `requestConfirmation(props)`, which
 * shows it with `ConfirmationDialog`'s text props and resolves with a boolean.
 */
export const useConfirmation = () => {
  const prompt = useModalPrompt();

  const dialog = prompt.request && (
    <ConfirmationDialog
      {...prompt.request}
      isVisible={prompt.isVisible}
      onConfirm={() => prompt.submitAnswer(true)}
      onCancel={() => prompt.submitAnswer(false)}
      onHidden={prompt.handleHidden}
    />
  );

  return [dialog, prompt.openPrompt];
};
