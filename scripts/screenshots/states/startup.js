export default [
  {
    name: 'database-error',
    query: {database: 'damaged'},
    expectedText: 'Picket can’t open its records',
  },
  {
    name: 'start-over',
    query: {database: 'damaged'},
    prepare: phone => phone.pressButton('Start over'),
    expectedText: 'Start over?',
  },
];
