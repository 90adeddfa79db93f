import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';

import {appState} from './appState';
import {createDatabaseDriver} from './createDatabaseDriver';
import {createNotifications} from './createNotifications';
import {createPermissions} from './createPermissions';
import {files} from './files';
import {system} from './system';

export const createCoreAdapters = () => ({
  os: Platform.OS,
  appState,
  clock: {now: () => Date.now()},
  database: createDatabaseDriver(),
  files,
  keyValueStore: {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    clear: () => AsyncStorage.clear(),
  },
  notifications: createNotifications(),
  permissions: createPermissions(appState),
  system,
});
