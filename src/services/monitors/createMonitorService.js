import {v4 as createUuid} from 'uuid';

import {parseInterval} from '../../domain/monitors/monitorInterval';
import {
  createMonitor,
  rescheduleMonitor,
} from '../../domain/monitors/monitorSchedule';
import {MONITOR_TYPES} from '../../domain/monitors/monitorTypes';
import {createMonitorRunner} from './createMonitorRunner';
import {createMonitorStore} from './createMonitorStore';

/** Adds, changes, deletes and runs the scheduled monitors, at most one per type. */
export const createMonitorService = context => {
  const {clock, onWatchersChanged} = context;
  const store = createMonitorStore(context);

  const upsertMonitor = async (type, changes) => {
    const now = clock.now();
    const intervalMin = MONITOR_TYPES[type].defaultIntervalMin;
    await store.updateMonitors(monitors => {
      const baseMonitor =
        monitors.find(monitor => monitor.type === type) ??
        createMonitor({id: createUuid(), type, intervalMin}, now);
      return [
        ...monitors.filter(monitor => monitor.type !== type),
        rescheduleMonitor({...baseMonitor, ...changes}, now),
      ];
    });
    await onWatchersChanged();
  };

  /**
   * Adds the monitor of `type`, or changes its interval.
   * @returns {Promise<{error?: string}>} `error` tells the user why `intervalText` was refused.
   */
  const saveMonitor = async ({type, intervalText}) => {
    const {intervalMin, error} = parseInterval(intervalText);
    if (error) {
      return {error};
    }
    await upsertMonitor(type, {intervalMin});
    return {};
  };

  /** Adds the monitor of `type` with its default interval if there is none. */
  const setMonitorEnabled = ({type, isEnabled}) =>
    upsertMonitor(type, {enabled: isEnabled});

  const deleteMonitor = async id => {
    await store.updateMonitors(monitors =>
      monitors.filter(monitor => monitor.id !== id),
    );
    await onWatchersChanged();
  };

  return {
    ...createMonitorRunner(context, store),
    saveMonitor,
    setMonitorEnabled,
    deleteMonitor,
  };
};
