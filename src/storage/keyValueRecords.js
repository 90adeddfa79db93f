// Each AsyncStorage value is the JSON document {version, value}.
const RECORD_VERSION = 1;

/** Resolves with the value stored under `key`, or null. */
export const readRecord = async (keyValueStore, key) => {
  const json = await keyValueStore.getItem(key);
  if (json === null) {
    return null;
  }
  const {version, value} = JSON.parse(json);
  if (version !== RECORD_VERSION) {
    throw new Error(
      `Record "${key}" has version ${version}; expected ${RECORD_VERSION}`,
    );
  }
  return value;
};

export const writeRecord = (keyValueStore, key, value) =>
  keyValueStore.setItem(key, JSON.stringify({version: RECORD_VERSION, value}));
