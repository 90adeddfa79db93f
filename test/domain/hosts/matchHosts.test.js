import {matchHosts} from '../../../src/domain/hosts/matchHosts';
import {buildHost, buildObservedHost} from '../../support/buildHost';

const IP = '192.168.4.20';
const OTHER_IP = '192.168.4.21';
const MAC = '00:00:5e:00:53:01';
const OTHER_MAC = '00:00:5e:00:53:02';

const getMatchedField = (observedFields, storedFields) =>
  matchHosts(
    [buildObservedHost({ip: IP, ...observedFields})],
    [buildHost(storedFields)],
  ).get(IP)?.matchedBy;

it.each([
  ['mac', {mac: MAC, ssdpUuid: 'a', mdnsName: 'b'}],
  ['ssdpUuid', {ssdpUuid: 'a', mdnsName: 'b'}],
  ['mdnsName', {mdnsName: 'b'}],
  ['netbiosName', {netbiosName: 'C'}],
])('matches a host that moved by %s', (expectedField, identifiers) => {
  expect(getMatchedField(identifiers, {...identifiers, ip: OTHER_IP})).toBe(
    expectedField,
  );
});

it('ignores the case of a name', () => {
  expect(getMatchedField({mdnsName: 'NAS'}, {mdnsName: 'nas'})).toBe(
    'mdnsName',
  );
});

it('matches by IP if the observation has no identifier', () => {
  expect(getMatchedField({}, {ip: IP, mac: MAC})).toBe('ip');
});

it.each(['mac', 'ssdpUuid', 'mdnsName', 'netbiosName'])(
  'does not match by IP if %s conflicts',
  field => {
    expect(
      getMatchedField({[field]: 'first'}, {ip: IP, [field]: 'second'}),
    ).toBeUndefined();
  },
);

it('does not match by name if the MAC conflicts', () => {
  expect(
    getMatchedField(
      {mac: MAC, mdnsName: 'phone'},
      {mac: OTHER_MAC, mdnsName: 'phone'},
    ),
  ).toBeUndefined();
});

it('matches a renamed host by its MAC', () => {
  expect(
    getMatchedField({mac: MAC, mdnsName: 'new'}, {mac: MAC, mdnsName: 'old'}),
  ).toBe('mac');
});

it('gives a record to the host that moved, not to the one at its old address', () => {
  const matches = matchHosts(
    [buildObservedHost({ip: IP}), buildObservedHost({ip: OTHER_IP, mac: MAC})],
    [buildHost({ip: IP, mac: MAC})],
  );

  expect([...matches.keys()]).toEqual([OTHER_IP]);
});

it('distinguishes hosts that share a MAC and swapped addresses', () => {
  const matches = matchHosts(
    [
      buildObservedHost({ip: IP, mac: MAC, mdnsName: 'tv'}),
      buildObservedHost({ip: OTHER_IP, mac: MAC, mdnsName: 'printer'}),
    ],
    [
      buildHost({id: 'printer', ip: IP, mac: MAC, mdnsName: 'printer'}),
      buildHost({id: 'tv', ip: OTHER_IP, mac: MAC, mdnsName: 'tv'}),
    ],
  );

  expect(matches.get(IP).storedHost.id).toBe('tv');
});

it('prefers the most recent holder of an address', () => {
  const matches = matchHosts(
    [buildObservedHost({ip: IP})],
    [
      buildHost({id: 'earlier', ip: IP, lastSeen: 1}),
      buildHost({id: 'later', ip: IP, lastSeen: 2}),
    ],
  );

  expect(matches.get(IP).storedHost.id).toBe('later');
});
