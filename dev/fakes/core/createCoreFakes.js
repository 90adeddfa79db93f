import {createFakeAppState} from './createFakeAppState';
import {createFakeDatabase} from './createFakeDatabase';
import {createFakeFiles} from './createFakeFiles';
import {createFakeKeyValueStore} from './createFakeKeyValueStore';
import {createFakeNotifications} from './createFakeNotifications';
import {createFakePermissions} from './createFakePermissions';
import {createFakeSystem} from './createFakeSystem';

export const createCoreFakes = ({scenario, disk, sqlJs}) => {
  const permissions = createFakePermissions(
    scenario,
    (disk.permissions ??= {}),
  );

  return {
    os: scenario.os,
    appState: createFakeAppState(),
    database: createFakeDatabase(sqlJs, disk.databaseFile),
    files: createFakeFiles((disk.files ??= {})),
    keyValueStore: createFakeKeyValueStore((disk.keyValueEntries ??= {})),
    notifications: createFakeNotifications(permissions),
    permissions,
    system: createFakeSystem(scenario),
  };
};
