import Papa from 'papaparse';

import {formatHostCsv} from '../../../src/domain/hosts/hostCsv';
import {buildHost} from '../../support/buildHost';

const exportHost = fields =>
  Papa.parse(formatHostCsv([buildHost(fields)]), {header: true}).data[0];

it('exports the address, ports and risk', () => {
  expect(exportHost({openPorts: [23, 445]})).toMatchObject({
    'IP address': '192.168.4.20',
    'Open ports': '23, 445',
    'Risk score': '50',
    Risky: 'Yes',
  });
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1+1'])(
  'escapes the host name "%s"',
  hostname => {
    expect(exportHost({hostname}).Name).toBe(`'${hostname}`);
  },
);

it('escapes a formula that spans lines', () => {
  expect(exportHost({notes: '=1+1\nSecond line'}).Notes).toBe(
    "'=1+1\nSecond line",
  );
});

it('keeps quotes, commas and line breaks inside their field', () => {
  const notes = 'Rack "B", shelf 2\nЭтаж 3';

  expect(exportHost({notes}).Notes).toBe(notes);
});
