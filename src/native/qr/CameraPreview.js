import {useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Camera,
  useCameraDevice,
  useCameraDevices,
} from 'react-native-vision-camera';

/** The camera and torch of both platforms' `CameraView`. Other props go to `Camera`. */
const CameraPreview = ({
  cameraRef,
  isTorchOn,
  onTorchAvailable,
  ...cameraProps
}) => {
  const backDevice = useCameraDevice('back');
  const [firstDevice] = useCameraDevices();
  const device = backDevice ?? firstDevice;
  const hasTorch = device?.hasTorch ?? false;
  const [isRunning, setIsRunning] = useState(false);

  useEffect(() => {
    onTorchAvailable(hasTorch);
  }, [hasTorch, onTorchAvailable]);

  // The torchMode prop would send torch errors to onError, as if the camera had failed.
  useEffect(() => {
    if (hasTorch && isRunning) {
      cameraRef.current?.controller
        ?.setTorchMode(isTorchOn ? 'on' : 'off')
        .catch(() => {
          // CameraX rejects a request that a newer one or a stop supersedes.
        });
    }
  }, [cameraRef, hasTorch, isRunning, isTorchOn]);

  return device ? (
    <Camera
      {...cameraProps}
      ref={cameraRef}
      device={device}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
};

export default CameraPreview;
