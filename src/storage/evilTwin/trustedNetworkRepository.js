import {readRecord, writeRecord} from '../keyValueRecords';

const TRUSTED_NETWORKS_KEY = 'trustedNetworks';

export const getTrustedNetworks = async keyValueStore =>
  (await readRecord(keyValueStore, TRUSTED_NETWORKS_KEY)) ?? [];

export const saveTrustedNetworks = (keyValueStore, networks) =>
  writeRecord(keyValueStore, TRUSTED_NETWORKS_KEY, networks);
