import {escapeUntrustedText} from '../text/untrustedText';
import {getPermissionGroupIds} from './permissionGroups';

/**
 * @typedef {object} AuditApp
 * @property {string} packageName
 * @property {string} label Escaped for display.
 * @property {'system' | 'store' | 'sideloaded'} origin
 * @property {string[]} permissionGroupIds Keys of `PERMISSION_GROUPS`.
 */

const MAX_LABEL_LENGTH = 80;

const STORE_INSTALLERS = [
  'com.android.vending', // Google Play
  'com.amazon.venezia',
  'com.bbk.appstore', // vivo
  'com.heytap.market', // OPPO, OnePlus and realme
  'com.hihonor.appmarket',
  'com.huawei.appmarket',
  'com.oppo.market',
  'com.sec.android.app.samsungapps',
  'com.vivo.appstore',
  'com.xiaomi.market',
  'com.xiaomi.mipicks',
  'org.fdroid.fdroid',
];

const labelCollator = new Intl.Collator('en');

const getOrigin = ({isSystem, installer}) => {
  if (isSystem) {
    return 'system';
  }
  return STORE_INSTALLERS.includes(installer) ? 'store' : 'sideloaded';
};

// An app chooses its own label, which may be blank or invisible.
const describeApp = app => ({
  packageName: app.packageName,
  label: escapeUntrustedText(
    app.label.trim() || app.packageName,
    MAX_LABEL_LENGTH,
  ),
  origin: getOrigin(app),
  permissionGroupIds: getPermissionGroupIds(app.grantedPermissions),
});

export const isSideloaded = app => app.origin === 'sideloaded';

export const isUserInstalled = app => app.origin !== 'system';

const compareApps = (first, second) =>
  Number(isSideloaded(second)) - Number(isSideloaded(first)) ||
  labelCollator.compare(first.label, second.label) ||
  labelCollator.compare(first.packageName, second.packageName);

/**
 * Converts raw package facts and keeps the apps for which `isIncluded` is true.
 * Sideloaded apps come first, then the rest by label.
 * @returns {AuditApp[]}
 */
export const describeApps = (rawApps, isIncluded = () => true) =>
  rawApps.map(describeApp).filter(isIncluded).sort(compareApps);
