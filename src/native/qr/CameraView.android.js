import {useEffect, useEffectEvent, useRef, useState} from 'react';

import CameraPreview from './CameraPreview';
import {startSnapshotScanner} from './startSnapshotScanner';

/**
 * Decodes snapshots of the preview in JavaScript, because the library's Android
 * scanner links ML Kit. See screens/qr/Viewfinder.js for the props.
 */
const CameraView = ({isActive, onCodeScanned, onError, ...previewProps}) => {
  const cameraRef = useRef(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const handleCodeScanned = useEffectEvent(onCodeScanned);
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive || !isPreviewing) {
      return undefined;
    }
    return startSnapshotScanner({
      takeSnapshot: () => cameraRef.current.takeSnapshot(),
      onCodeScanned: text => handleCodeScanned(text),
      onError: error => handleError(error),
    });
  }, [isActive, isPreviewing]);

  return (
    <CameraPreview
      {...previewProps}
      cameraRef={cameraRef}
      isActive={isActive}
      // A TextureView, which unlike a SurfaceView follows screen transitions.
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
      onError={onError}
    />
  );
};

export default CameraView;
