import {decodeQrImage} from '../../domain/qr/decodeQrImage';

// The delay leaves the JavaScript thread free for touches between decodes.
const SNAPSHOT_DELAY_MS = 150;
// Lengths of a frame's shorter side, used in turn. The largest resolves dense codes.
const FRAME_SIZES_PX = [480, 480, 900];
// A snapshot can fail while the preview starts or stops.
const MAX_CONSECUTIVE_FAILURES = 10;

const readFrame = async (snapshot, sizePx) => {
  const scale = Math.min(1, sizePx / Math.min(snapshot.width, snapshot.height));
  let image = null;
  try {
    image = await snapshot.resizeAsync(
      Math.round(snapshot.width * scale),
      Math.round(snapshot.height * scale),
    );
    const {buffer, width, height, pixelFormat} =
      await image.toRawPixelDataAsync();
    return {width, height, data: new Uint8Array(buffer), format: pixelFormat};
  } finally {
    // Each bitmap holds megabytes of native memory until it is disposed.
    image?.dispose();
    snapshot.dispose();
  }
};

/** Decodes one snapshot after another, and returns a function that stops. */
export const startSnapshotScanner = ({
  takeSnapshot,
  onCodeScanned,
  onError,
}) => {
  let isStopped = false;
  let timer = null;
  let frameCount = 0;
  let failureCount = 0;

  const scanFrame = async () => {
    const sizePx = FRAME_SIZES_PX[frameCount % FRAME_SIZES_PX.length];
    frameCount += 1;
    try {
      const text = decodeQrImage(await readFrame(await takeSnapshot(), sizePx));
      failureCount = 0;
      if (text && !isStopped) {
        onCodeScanned(text);
      }
    } catch (error) {
      failureCount += 1;
      if (failureCount === MAX_CONSECUTIVE_FAILURES && !isStopped) {
        isStopped = true;
        onError(error);
      }
    }
    if (!isStopped) {
      timer = setTimeout(scanFrame, SNAPSHOT_DELAY_MS);
    }
  };

  timer = setTimeout(scanFrame, SNAPSHOT_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
};
