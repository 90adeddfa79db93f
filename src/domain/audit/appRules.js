import {formatCount} from '../text/numberFormat';
import {describeApps, isSideloaded, isUserInstalled} from './describeApps';

// No rule here raises a finding: legitimate apps use each of these privileges.

export const evaluateAccessibility = ({accessibilityApps}) => {
  const apps = describeApps(accessibilityApps);
  const installedCount = apps.filter(isUserInstalled).length;
  if (installedCount === 0) {
    return {
      status: 'pass',
      summary: apps.length === 0 ? 'No apps have it' : 'Only built-in apps',
      title: 'No app you installed has accessibility access',
      detail: 'This access lets an app read your screen and tap for you.',
      apps,
    };
  }
  const title = `${formatCount(installedCount, 'app')} can read your screen`;
  return {
    status: 'warn',
    summary: title,
    title,
    detail:
      'Accessibility access lets an app see what you type and tap for you. Keep it only for apps you trust.',
    apps,
  };
};

export const evaluateDeviceAdmins = ({deviceAdminApps}) => {
  const apps = describeApps(deviceAdminApps);
  const installedCount = apps.filter(isUserInstalled).length;
  if (installedCount === 0) {
    return {
      status: 'pass',
      summary: apps.length === 0 ? 'None' : 'Only built-in apps',
      title: 'No app you installed is a device admin',
      detail: 'A device admin may be able to lock or erase this phone.',
      apps,
    };
  }
  const title = `${formatCount(installedCount, 'app')} can manage this phone`;
  return {
    status: 'warn',
    summary: title,
    title,
    detail:
      'A device admin may be able to lock or erase this phone, and is harder to uninstall. That is normal on a work phone.',
    apps,
  };
};

export const evaluateSideloadedApps = ({installedApps}) => {
  const apps = describeApps(installedApps, isSideloaded);
  if (apps.length === 0) {
    return {
      status: 'pass',
      summary: 'None found',
      title: 'No sideloaded apps found',
      detail:
        'Every app that Picket can see came with the phone or from a known app store.',
    };
  }
  return {
    status: 'warn',
    summary: `${formatCount(apps.length, 'app')} not from a store`,
    title: `${formatCount(apps.length, 'app')} didn’t come from a known store`,
    detail:
      'An app installed from a file skips a store’s review and may not get updates. Remove any that you don’t recognise.',
    apps,
  };
};

export const evaluateAppPermissions = ({installedApps}) => {
  const apps = describeApps(
    installedApps,
    app => isUserInstalled(app) && app.permissionGroupIds.length > 0,
  );
  const sideloadedCount = apps.filter(isSideloaded).length;
  if (sideloadedCount === 0) {
    return {
      status: 'pass',
      summary: `${formatCount(apps.length, 'app')} with sensitive access`,
      title: 'No sideloaded app has sensitive access',
      detail:
        'It is normal for apps from a store to use your camera or location. Take back whatever an app doesn’t need.',
      apps,
    };
  }
  const title = `${formatCount(sideloadedCount, 'sideloaded app has', 'sideloaded apps have')} sensitive access`;
  return {
    status: 'warn',
    summary: title,
    title,
    detail:
      'An app that no store has reviewed can reach your personal data. Take back whatever it doesn’t need.',
    apps,
  };
};

// The device-wide switch has no public API, so the app list is only a supplement.
export const evaluateBackup = ({installedApps = []}) => ({
  status: 'manual',
  summary: 'Android hides this from apps',
  title: 'Make sure backup is on',
  detail:
    'Android doesn’t tell apps whether this phone is backed up. Search for “Backup” in Settings, and check the date and the account.',
  apps: describeApps(
    installedApps.filter(app => app.allowsBackup),
    isUserInstalled,
  ),
});
