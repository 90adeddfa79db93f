import {createFakeEmitter} from '../createFakeEmitter';

const IDLE_STATE = {isActive: false, isTorchOn: false};

/** The scene in front of the fake `CameraView`. The app never reads `camera`. */
export const createQrFakes = () => {
  const codeListeners = createFakeEmitter();
  const errorListeners = createFakeEmitter();
  let state = IDLE_STATE;

  /** Called by the view while it is active. Returns a function that stops the camera. */
  const startCamera = ({isTorchOn, onCodeScanned, onError}) => {
    state = {isActive: true, isTorchOn};
    const unsubscribeFromCodes = codeListeners.subscribe(onCodeScanned);
    const unsubscribeFromErrors = errorListeners.subscribe(onError);
    return () => {
      state = IDLE_STATE;
      unsubscribeFromCodes();
      unsubscribeFromErrors();
    };
  };

  return {
    camera: {
      simulator: {
        startCamera,
        getState: () => state,
        presentCode: codeListeners.emit,
        failCamera: () => errorListeners.emit(new Error('Camera is in use')),
      },
    },
  };
};
