/** Covers only `bytes`, which may be part of a larger buffer. */
export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
