import {sortBySignal} from './deviceList';
import {parseRssi, parseScanResult} from './parseScanResult';
import {MAX_DEVICE_COUNT} from './scanLimits';
import {addReading, createDevice, mergeFacts} from './updateDevice';

/** Collects the results of one scan of `type` into one immutable record per address. */
export const createDeviceTable = type => {
  const entriesByAddress = new Map();
  const listedAddresses = new Set();

  const addResult = ({rssi, ...result}, seenAt) => {
    const address = result.address.toLowerCase();
    const entry = entriesByAddress.get(address);
    if (!entry && entriesByAddress.size >= MAX_DEVICE_COUNT) {
      return;
    }
    let device = entry?.device ?? createDevice({type, address, seenAt});
    // Most packets repeat the previous one, and need no parsing.
    const content = JSON.stringify(result);
    if (content !== entry?.content) {
      device = mergeFacts(device, parseScanResult(result));
    }
    entriesByAddress.set(address, {
      content,
      device: addReading(device, {rssi: parseRssi(rssi), seenAt}),
    });
  };

  /** A listed device keeps its index. Those found since the last call follow, strongest first. */
  const listDevices = () => {
    const newDevices = Array.from(
      entriesByAddress.values(),
      entry => entry.device,
    ).filter(device => !listedAddresses.has(device.address));
    sortBySignal(newDevices).forEach(device =>
      listedAddresses.add(device.address),
    );
    return Array.from(
      listedAddresses,
      address => entriesByAddress.get(address).device,
    );
  };

  return {addResult, listDevices};
};
