export const buildDetection = overrides => ({
  kind: 'audit_developer_options',
  subject: 'device',
  title: 'Developer options are on',
  summary: 'this phone',
  detail: 'Developer options unlock settings that weaken this phone.',
  evidence: {rows: [{label: 'Developer options', value: 'On'}]},
  ...overrides,
});
