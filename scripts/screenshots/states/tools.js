export default ['cafe', 'iphone', 'no-hardware'].map(scenario => ({
  name: scenario,
  query: {scenario},
  prepare: phone => phone.openTab('Tools'),
  expectedText: 'Check before you trust',
}));
