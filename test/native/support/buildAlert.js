export const buildAlert = overrides => ({
  id: 'evil-twin-1',
  category: 'evilTwin',
  title: 'Possible evil twin',
  body: 'An open network is using the name CafeNet.',
  isAudible: true,
  route: {name: 'EvilTwinAlarm', params: {findingId: 'finding-1'}},
  ...overrides,
});
