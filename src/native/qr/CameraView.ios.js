import {useRef} from 'react';
import {useObjectOutput} from 'react-native-vision-camera';

import CameraPreview from './CameraPreview';

// A constant: a new array would create a new output and reconfigure the session.
const OBJECT_TYPES = ['qr'];

/** Reads QR codes with AVFoundation. See screens/qr/Viewfinder.js for the props. */
const CameraView = ({onCodeScanned, ...previewProps}) => {
  const cameraRef = useRef(null);
  const objectOutput = useObjectOutput({
    types: OBJECT_TYPES,
    onObjectsScanned: objects => {
      const code = objects.find(object => Boolean(object.value));
      if (code) {
        onCodeScanned(code.value);
      }
    },
  });

  return (
    <CameraPreview
      {...previewProps}
      cameraRef={cameraRef}
      outputs={[objectOutput]}
    />
  );
};

export default CameraView;
