import {encode} from '@dnsquery/dns-packet';

import {buildDnsReply} from '../../../dev/fakes/traffic/payloads';
import {
  createDnsCache,
  MAX_DNS_CACHE_SIZE,
} from '../../../src/domain/traffic/createDnsCache';
import {parseDnsReply} from '../../../src/domain/traffic/dnsReplies';

const hostname = 'www.example.com';
const addresses = ['192.0.2.1'];
const questions = [{type: 'A', name: hostname}];

const parseAnswers = answers =>
  parseDnsReply(encode({type: 'response', questions, answers}));

describe('parseDnsReply', () => {
  it('attributes the end of a CNAME chain to the name in the question', () => {
    const reply = buildDnsReply({
      hostname,
      aliases: ['a.cdn.example', 'b.cdn.example'],
      addresses,
    });

    expect(parseDnsReply(reply)).toEqual({hostname, addresses});
  });

  it('follows a chain whose records are unordered and in mixed case', () => {
    const reply = parseAnswers([
      {type: 'A', name: 'EDGE.example', data: addresses[0]},
      {type: 'CNAME', name: 'WWW.example.com', data: 'Edge.Example'},
    ]);

    expect(reply.addresses).toEqual(addresses);
  });

  it('ignores the address of an unrelated name', () => {
    expect(
      parseAnswers([{type: 'A', name: 'bank.example', data: addresses[0]}])
        .addresses,
    ).toEqual([]);
  });

  it('ends at a CNAME loop', () => {
    expect(
      parseAnswers([{type: 'CNAME', name: hostname, data: hostname}]).addresses,
    ).toEqual([]);
  });

  it('rejects a query', () => {
    expect(parseDnsReply(encode({type: 'query', questions}))).toBeNull();
  });
});

describe('createDnsCache', () => {
  it('gives a shared address its most recent name', () => {
    const cache = createDnsCache();

    cache.addReply({hostname, addresses});
    cache.addReply({hostname: 'other.example', addresses});

    expect(cache.getHostname(addresses[0])).toBe('other.example');
  });

  it('evicts the oldest address at its size limit', () => {
    const cache = createDnsCache();
    const ips = Array.from(
      {length: MAX_DNS_CACHE_SIZE + 1},
      (_, index) => `2001:db8::${index.toString(16)}`,
    );

    cache.addReply({hostname, addresses: ips});

    expect(ips.slice(0, 2).map(cache.getHostname)).toEqual([null, hostname]);
  });
});
