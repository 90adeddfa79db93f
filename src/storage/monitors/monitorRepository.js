import {readRecord, writeRecord} from '../keyValueRecords';

const MONITORS_KEY = 'monitors';

export const getMonitors = async keyValueStore =>
  (await readRecord(keyValueStore, MONITORS_KEY)) ?? [];

export const saveMonitors = (keyValueStore, monitors) =>
  writeRecord(keyValueStore, MONITORS_KEY, monitors);
