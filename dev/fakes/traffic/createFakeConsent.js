import {createFakeEmitter} from '../createFakeEmitter';

/** Android's VPN consent. `storedState.hasConsent` survives a restart. */
export const createFakeConsent = ({permissionAnswer}, storedState) => {
  const dialogListeners = createFakeEmitter();
  let automaticAnswer = permissionAnswer === 'granted' ? 'granted' : 'declined';
  let resolveDialog = null;

  const showDialog = () =>
    new Promise(resolve => {
      resolveDialog = resolve;
      dialogListeners.emit();
    });

  const requestConsent = async () => {
    if (!storedState.hasConsent) {
      const isManual =
        automaticAnswer === null || dialogListeners.hasListeners();
      const answer = isManual ? await showDialog() : automaticAnswer;
      storedState.hasConsent = answer === 'granted';
    }
    return storedState.hasConsent ? 'granted' : 'declined';
  };

  return {
    requestConsent,
    simulator: {
      /** With null, the dialog stays open until `answerConsentDialog`. */
      setConsentAnswer: answer => {
        automaticAnswer = answer;
      },
      /** For a view that draws the dialog. While it listens, no answer is automatic. */
      subscribeToConsentDialog: dialogListeners.subscribe,
      isConsentDialogOpen: () => resolveDialog !== null,
      answerConsentDialog: answer => {
        resolveDialog(answer);
        resolveDialog = null;
        dialogListeners.emit();
      },
    },
  };
};
