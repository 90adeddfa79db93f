export const EMPTY_BYTES = new Uint8Array(0);

/** Each of `parts` is a `Uint8Array` or an array of byte values. */
export const concatBytes = parts => {
  const bytes = new Uint8Array(
    parts.reduce((sum, part) => sum + part.length, 0),
  );
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
};

/** Big-endian. Returns NaN past the end of `bytes`, so every comparison with the result is false. */
export const readUint16 = (bytes, offset) =>
  bytes[offset] * 256 + bytes[offset + 1];

export const encodeUint16 = value => [value >> 8, value & 0xff];

/** Covers only `bytes`, which may be part of a larger buffer. */
export const createDataView = bytes =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
