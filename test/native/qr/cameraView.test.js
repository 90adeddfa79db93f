import {act, render} from '@testing-library/react-native';
import {
  Camera,
  useCameraDevice,
  useObjectOutput,
} from 'react-native-vision-camera';

import AndroidCameraView from '../../../src/native/qr/CameraView.android';
import IosCameraView from '../../../src/native/qr/CameraView.ios';
import {renderQrImage} from '../../support/renderQrImage';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  useCameraDevices: () => [],
  useObjectOutput: jest.fn(),
}));

const LINK = 'http://example.test/login';
const FRAME = renderQrImage(LINK, {sizePx: 300, degrees: 25, isInverted: true});
const FRAME_INTERVAL_MS = 150;

const buildSnapshot = () => {
  const {width, height, data} = FRAME;
  const resizedImage = {
    toRawPixelDataAsync: async () => ({
      buffer: data.buffer,
      width,
      height,
      pixelFormat: 'RGBA',
    }),
    dispose: jest.fn(),
  };
  return {
    width: 1080,
    height: 1080,
    resizedImage,
    resizeAsync: async () => resizedImage,
    dispose: jest.fn(),
  };
};

const advanceFrames = frameCount =>
  act(() => jest.advanceTimersByTimeAsync(frameCount * FRAME_INTERVAL_MS));

const startCamera = (CameraView, {hasTorch = true} = {}) => {
  useCameraDevice.mockReturnValue({hasTorch});
  const props = {
    isActive: true,
    isTorchOn: false,
    onTorchAvailable: jest.fn(),
    onCodeScanned: jest.fn(),
    onError: jest.fn(),
  };
  const snapshot = buildSnapshot();
  const takeSnapshot = jest.fn(async () => snapshot);
  const setTorchMode = jest.fn(async () => {});

  const {rerender} = render(<CameraView {...props} />);
  const [cameraProps] = Camera.mock.lastCall;
  cameraProps.ref.current = {takeSnapshot, controller: {setTorchMode}};
  act(() => {
    cameraProps.onStarted();
    cameraProps.onPreviewStarted?.();
  });

  const updateProps = changes =>
    rerender(<CameraView {...props} {...changes} />);
  return {...props, snapshot, takeSnapshot, setTorchMode, updateProps};
};

describe('on Android', () => {
  it('decodes a rotated, inverted code from a snapshot', async () => {
    const {onCodeScanned} = startCamera(AndroidCameraView);

    await advanceFrames(1);

    expect(onCodeScanned).toHaveBeenCalledWith(LINK);
  });

  it('disposes of both bitmaps of a frame', async () => {
    const {snapshot} = startCamera(AndroidCameraView);

    await advanceFrames(1);

    expect(snapshot.dispose).toHaveBeenCalledTimes(1);
    expect(snapshot.resizedImage.dispose).toHaveBeenCalledTimes(1);
  });

  it('takes no snapshot while inactive', async () => {
    const {takeSnapshot, updateProps} = startCamera(AndroidCameraView);

    updateProps({isActive: false});
    await advanceFrames(3);

    expect(takeSnapshot).not.toHaveBeenCalled();
  });

  it('continues after one failed snapshot', async () => {
    const {takeSnapshot, onCodeScanned} = startCamera(AndroidCameraView);
    takeSnapshot.mockRejectedValueOnce(new Error('PreviewView is not ready'));

    await advanceFrames(2);

    expect(onCodeScanned).toHaveBeenCalledWith(LINK);
  });

  it('reports an error once when snapshots keep failing', async () => {
    const {takeSnapshot, onError} = startCamera(AndroidCameraView);
    takeSnapshot.mockRejectedValue(new Error('PreviewView is not ready'));

    await advanceFrames(30);

    expect(onError).toHaveBeenCalledTimes(1);
  });

  it('turns the torch on', () => {
    const {setTorchMode, updateProps} = startCamera(AndroidCameraView);

    updateProps({isTorchOn: true});

    expect(setTorchMode).toHaveBeenLastCalledWith('on');
  });

  it('sets no torch mode on a camera without a torch', () => {
    const {setTorchMode} = startCamera(AndroidCameraView, {hasTorch: false});

    expect(setTorchMode).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  it('reports the first scanned object that has a value', () => {
    const {onCodeScanned} = startCamera(IosCameraView);
    const [{onObjectsScanned}] = useObjectOutput.mock.lastCall;

    onObjectsScanned([
      {type: 'qr', value: undefined},
      {type: 'qr', value: LINK},
    ]);

    expect(onCodeScanned).toHaveBeenCalledWith(LINK);
  });
});
