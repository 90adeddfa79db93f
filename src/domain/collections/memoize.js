/** Caches `getValue(key)` in `cache`. Pass a WeakMap to let object keys be collected. */
export const memoize =
  (getValue, cache = new Map()) =>
  key => {
    if (!cache.has(key)) {
      cache.set(key, getValue(key));
    }
    return cache.get(key);
  };
