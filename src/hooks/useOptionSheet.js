import OptionSheet from '../components/OptionSheet';
import {useModalPrompt} from './useModalPrompt';

/**
 * Returns a sheet element to render, and `showOptions({title, options})`. Each
 * option is `{label, description?, icon?, isSelected?, isDestructive?, onSelect}`.
 */
export const useOptionSheet = () => {
  const prompt = useModalPrompt();

  const sheet = prompt.request && (
    <OptionSheet
      {...prompt.request}
      isVisible={prompt.isVisible}
      onSelect={prompt.submitAnswer}
      onClose={() => prompt.submitAnswer(null)}
      onHidden={prompt.handleHidden}
    />
  );

  const showOptions = async request => {
    const option = await prompt.openPrompt(request);
    option?.onSelect();
  };

  return [sheet, showOptions];
};
