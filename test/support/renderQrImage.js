import encodeQR from 'qr';

const BYTES_PER_PIXEL = 4;
const DARK_LUMINANCE = 45;
const LIGHT_LUMINANCE = 210;
// Small enough for the code's corners to stay in the image at any rotation.
const CODE_WIDTH_FRACTION = 0.7;

/** Draws `text` as a square RGBA camera frame. With null, the frame is blank. */
export const renderQrImage = (
  text,
  {sizePx = 480, degrees = 0, isInverted = false} = {},
) => {
  const modules = text === null ? [[]] : encodeQR(text, 'raw');
  const modulesPerPixel = modules.length / (sizePx * CODE_WIDTH_FRACTION);
  const sine = Math.sin((degrees * Math.PI) / 180);
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const getModuleIndex = offsetPx =>
    Math.floor(offsetPx * modulesPerPixel + modules.length / 2);

  const data = new Uint8Array(sizePx * sizePx * BYTES_PER_PIXEL).fill(0xff);
  for (let index = 0; index < sizePx * sizePx; index++) {
    const x = (index % sizePx) - sizePx / 2;
    const y = Math.floor(index / sizePx) - sizePx / 2;
    const row = modules[getModuleIndex(y * cosine - x * sine)];
    const isSet = row?.[getModuleIndex(x * cosine + y * sine)] ?? false;
    const offset = index * BYTES_PER_PIXEL;
    data.fill(
      isSet === isInverted ? LIGHT_LUMINANCE : DARK_LUMINANCE,
      offset,
      offset + 3,
    );
  }
  return {width: sizePx, height: sizePx, data, format: 'RGBA'};
};
