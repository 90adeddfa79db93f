import AuditAppsScreen from './AuditAppsScreen';
import AuditCheckScreen from './AuditCheckScreen';
import AuditHistoryScreen from './AuditHistoryScreen';
import DeviceAuditScreen from './DeviceAuditScreen';
import PastAuditScreen from './PastAuditScreen';

export const AUDIT_SCREENS = {
  DeviceAudit: DeviceAuditScreen,
  AuditCheck: AuditCheckScreen,
  AuditApps: AuditAppsScreen,
  AuditHistory: AuditHistoryScreen,
  PastAudit: PastAuditScreen,
};
