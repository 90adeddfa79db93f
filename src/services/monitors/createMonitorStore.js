import pLimit from 'p-limit';

import {
  getMonitors,
  saveMonitors,
} from '../../storage/monitors/monitorRepository';

/** Serializes access to the monitor list, which is a single AsyncStorage record. */
export const createMonitorStore = ({platform, onRecordsChanged}) => {
  const {keyValueStore} = platform;
  const enqueue = pLimit(1);

  /** Replaces the list with `transform(monitors)`. */
  const updateMonitors = async transform => {
    await enqueue(async () =>
      saveMonitors(keyValueStore, transform(await getMonitors(keyValueStore))),
    );
    onRecordsChanged(['Monitor']);
  };

  /** Does nothing if the monitor `id` was deleted. */
  const updateMonitor = (id, transform) =>
    updateMonitors(monitors =>
      monitors.map(monitor =>
        monitor.id === id ? transform(monitor) : monitor,
      ),
    );

  return {
    getMonitors: () => enqueue(getMonitors, keyValueStore),
    updateMonitors,
    updateMonitor,
  };
};
