import decodeQR from 'qr/decode.js';

/**
 * Returns the text of the QR code in an image, at any rotation and in either
 * polarity, or null if it shows none.
 * @param {{width: number, height: number, data: Uint8Array, format: string}} image
 *   `format` is the byte order of a pixel, such as "RGBA".
 */
export const decodeQrImage = ({format, ...image}) => {
  try {
    return decodeQR(image, {format});
  } catch {
    // The decoder throws a plain Error for every image without a readable code.
    return null;
  }
};
