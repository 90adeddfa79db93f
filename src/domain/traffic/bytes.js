export const EMPTY_BYTES = new Uint8Array(0);

export const concatBytes = (first, second) => {
  const bytes = new Uint8Array(first.length + second.length);
  bytes.set(first);
  bytes.set(second, first.length);
  return bytes;
};

/** Big-endian. Returns NaN past the end of `bytes`, so every comparison with the result is false. */
export const readUint16 = (bytes, offset) =>
  bytes[offset] * 256 + bytes[offset + 1];
