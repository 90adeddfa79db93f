import {DEFAULT_SETTINGS} from '../../domain/settings/defaultSettings';
import {readRecord, writeRecord} from '../keyValueRecords';

const SETTINGS_KEY = 'settings';

const getStoredSettings = async keyValueStore =>
  (await readRecord(keyValueStore, SETTINGS_KEY)) ?? {};

export const getSettings = async keyValueStore => ({
  ...DEFAULT_SETTINGS,
  ...(await getStoredSettings(keyValueStore)),
});

/** Stores only changed fields, so that the others follow `DEFAULT_SETTINGS`. */
export const updateSettings = async (keyValueStore, changes) =>
  writeRecord(keyValueStore, SETTINGS_KEY, {
    ...(await getStoredSettings(keyValueStore)),
    ...changes,
  });
