import {getChannelInfo} from '../../../src/domain/wifi/getChannelInfo';
import cases from '../../fixtures/wifi/frequencies.json';

it.each(cases)('maps $name', ({input, expected}) => {
  expect(getChannelInfo(input)).toEqual(expected);
});

it('has no channel for a missing frequency', () => {
  expect(getChannelInfo(null)).toEqual({band: null, channel: null});
});
