import dataSources from '../../../dataSources.json';

export const DEFAULT_SETTINGS = {
  retentionDays: 90,
  notify: true,
  notifyEvilTwin: true,
  notifyGuardian: true,
  notifyHoneypot: true,
  theme: 'system',
  lastDeviceBoot: null,
  emailSourceUrl: dataSources.emailSourceUrl,
  passwordSourceUrl: dataSources.passwordSourceUrl,
  articleSourceUrl: dataSources.articleSourceUrl,
};
