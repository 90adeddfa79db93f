export default [
  {name: 'first-run', query: {scenario: 'cafe'}, expectedText: 'No grade yet'},
];
