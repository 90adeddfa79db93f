import {parseDecoyPort} from '../../../src/domain/honeypot/decoyPorts';

it.each([
  ['1024', 1024],
  ['65535', 65535],
  [' 8081 ', 8081],
  ['08081', 8081],
  ['8,081', 8081],
  ['８０８１', 8081],
])('parses %j as port %d', (text, expectedPort) => {
  expect(parseDecoyPort(text, [])).toEqual({port: expectedPort});
});

it.each([
  ['', /^Enter a port/],
  ['ssh', /whole number/],
  ['8081.5', /whole number/],
  ['1e4', /whole number/],
  ['0x1f90', /whole number/],
  ['8080, 8081', /whole number/],
  ['-8081', /1024 to 65535/],
  ['1023', /1024 to 65535/],
  ['65536', /1024 to 65535/],
  ['2222', /already a decoy/],
])('refuses %j with its own message', (text, expectedMessage) => {
  expect(parseDecoyPort(text, [{port: 2222}]).error).toMatch(expectedMessage);
});

it('refuses a 21st decoy', () => {
  const decoys = Array.from({length: 20}, (_, index) => ({port: 9000 + index}));

  expect(parseDecoyPort('8081', decoys).error).toMatch(/20 decoys/);
});
