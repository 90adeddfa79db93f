import {useCallback, useState} from 'react';

/**
 * Drives a modal that asks a question. `openPrompt(request)` resolves with the
 * answer only after the modal is hidden, because iOS cannot present another
 * modal or a system sheet while one is being dismissed.
 */
export const useModalPrompt = () => {
  const [prompt, setPrompt] = useState(null);

  const openPrompt = useCallback(
    request =>
      new Promise(resolve => setPrompt({request, resolve, isVisible: true})),
    [],
  );

  return {
    request: prompt?.request,
    isVisible: prompt?.isVisible ?? false,
    openPrompt,
    submitAnswer: answer => setPrompt({...prompt, answer, isVisible: false}),
    handleHidden: () => {
      setPrompt(null);
      prompt.resolve(prompt.answer);
    },
  };
};
