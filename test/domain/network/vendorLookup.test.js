import {findVendor} from '../../../src/domain/network/vendorLookup';

it.each([
  ['00:00:0c:00:00:01', 'Cisco'],
  ['3c:84:6a:1f:20:b4', 'TP-Link'],
  ['f8:bc:12:6d:e0:19', 'Dell'],
])('names the vendor of %s', (address, expectedVendor) => {
  expect(findVendor(address)).toBe(expectedVendor);
});

it('names no vendor for a locally administered address', () => {
  expect(findVendor('3e:84:6a:1f:20:b4')).toBeNull();
});

it('names no vendor for an unregistered prefix', () => {
  expect(findVendor('fd:ff:ff:00:00:01')).toBeNull();
});
