import {
  buildAdvertisers,
  MALFORMED_ADVERTISER,
  TRACKER,
} from '../fakes/bluetooth/sampleDevices';

const buildRadioEvent = (label, operation) => ({
  label,
  trigger: ({platform}) => operation(platform.bluetooth.simulator),
});

export const BLUETOOTH_EVENTS = [
  buildRadioEvent('An item tracker comes near', radio =>
    radio.addAdvertisers([TRACKER]),
  ),
  buildRadioEvent('A malformed advertiser appears', radio =>
    radio.addAdvertisers([MALFORMED_ADVERTISER]),
  ),
  buildRadioEvent('3,000 advertisers appear', radio =>
    radio.addAdvertisers(buildAdvertisers(3000)),
  ),
  buildRadioEvent('All Bluetooth devices leave', radio =>
    radio.removeAllDevices(),
  ),
  buildRadioEvent('Turn Bluetooth off', radio => radio.setEnabled(false)),
  buildRadioEvent('Turn Bluetooth on', radio => radio.setEnabled(true)),
  buildRadioEvent('Fail the next Bluetooth scan', radio =>
    radio.failNextScan('failed'),
  ),
  buildRadioEvent('Time out the next Classic discovery', radio =>
    radio.failNextScan('timeout'),
  ),
];
