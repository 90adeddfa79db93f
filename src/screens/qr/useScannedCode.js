import {useRef} from 'react';

import {useServices} from '../../store/RuntimeProvider';
import {useCurrentRead} from '../payloads/useCurrentRead';

// Time to move the camera off a code before it is read again.
const RESCAN_DELAY_MS = 2000;

/** Turns the camera's repeated detections into one shown and saved read. */
export const useScannedCode = () => {
  const {qr} = useServices();
  const {read, showRead, clearRead} = useCurrentRead(qr.saveRead);
  // A ref, because the camera can report several frames before the next render.
  const isShowingRef = useRef(false);
  const dismissalRef = useRef(null);

  const showCode = text => {
    isShowingRef.current = true;
    showRead(text);
  };

  const handleCodeScanned = text => {
    const dismissal = dismissalRef.current;
    const wasJustDismissed =
      dismissal?.text === text && Date.now() - dismissal.time < RESCAN_DELAY_MS;
    if (!isShowingRef.current && !wasJustDismissed) {
      showCode(text);
    }
  };

  const dismissCode = () => {
    isShowingRef.current = false;
    dismissalRef.current = {text: read.value, time: Date.now()};
    clearRead();
  };

  return {read, showCode, handleCodeScanned, dismissCode};
};
