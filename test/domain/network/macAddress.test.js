import {normalizeMacAddress} from '../../../src/domain/network/macAddress';

it.each([
  '3C:84:6A:0F:00:B4',
  '3c-84-6a-0f-00-b4',
  '3c:84:6a:f:0:b4',
  ' 3C846A0F00B4 ',
])('normalizes %j', address => {
  expect(normalizeMacAddress(address)).toBe('3c:84:6a:0f:00:b4');
});

it.each([
  null,
  '',
  '3c:84:6a',
  '3c:84:6a:0f:00:zz',
  '02:00:00:00:00:00',
  '2:0:0:0:0:0',
])('returns null for %j', address => {
  expect(normalizeMacAddress(address)).toBeNull();
});
