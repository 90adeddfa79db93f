import {
  filterHosts,
  searchHosts,
  sortHosts,
} from '../../../src/domain/hosts/hostList';
import {buildHost} from '../../support/buildHost';

const HOSTS = [
  buildHost({
    id: 'camera',
    ip: '10.0.0.100',
    label: 'Desk 10',
    openPorts: [23, 445],
  }),
  buildHost({
    id: 'laptop',
    ip: '10.0.0.9',
    label: 'desk 2',
    mac: '00:00:5e:00:53:ab',
    vendor: null,
    known: true,
  }),
  buildHost({
    id: 'phone',
    ip: '10.0.1.2',
    label: 'Café phone',
    isNew: true,
    isPresent: false,
    firstSeen: 2000,
  }),
];

const getIds = hosts => hosts.map(host => host.id);

it.each([
  ['attention', ['camera', 'phone', 'laptop']],
  ['address', ['laptop', 'camera', 'phone']],
  ['name', ['phone', 'laptop', 'camera']],
  ['riskScore', ['camera', 'laptop', 'phone']],
  ['firstSeen', ['phone', 'laptop', 'camera']],
])('sorts by %s', (sortOrder, expectedIds) => {
  expect(getIds(sortHosts(HOSTS, sortOrder))).toEqual(expectedIds);
});

it.each([
  ['all', ['camera', 'laptop']],
  ['risky', ['camera']],
  ['known', ['laptop']],
  ['absent', ['phone']],
])('filters by %s', (filter, expectedIds) => {
  expect(getIds(filterHosts(HOSTS, filter))).toEqual(expectedIds);
});

it.each([
  [' CAFE ', ['phone']],
  ['00-00-5E-00-53-AB', ['laptop']],
  ['10.0.0.9', ['laptop']],
  ['port 445', ['camera']],
  ['unknown maker', ['laptop']],
  ['null', []],
])('searches for "%s"', (query, expectedIds) => {
  expect(getIds(searchHosts(HOSTS, query))).toEqual(expectedIds);
});
