import {fromHex} from '@exodus/bytes/hex.js';

import {getSweepRange} from '../../../src/domain/network/getSweepRange';
import {parseNodeStatus} from '../../../src/domain/sweep/netbios';
import {parseSsdpMessage} from '../../../src/domain/sweep/ssdp';
import netbiosCases from '../../fixtures/netbios.json';
import ssdpCases from '../../fixtures/ssdp.json';
import subnetCases from '../../fixtures/subnet.json';

describe.each([
  ['getSweepRange', getSweepRange, subnetCases],
  ['parseSsdpMessage', parseSsdpMessage, ssdpCases],
  ['parseNodeStatus', hex => parseNodeStatus(fromHex(hex)), netbiosCases],
])('%s', (_, parse, cases) => {
  it.each(cases)('$name', ({input, expected}) => {
    expect({result: parse(input)}).toMatchObject({result: expected});
  });
});
