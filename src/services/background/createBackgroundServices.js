import {createTaskGroup} from '../concurrency/createTaskGroup';
import {createGuardianService} from '../guardian/createGuardianService';
import {createMonitorService} from '../monitors/createMonitorService';
import {createBackgroundService} from './createBackgroundService';

/** Builds the services that work without a screen. They depend on all others. */
export const createBackgroundServices = baseContext => {
  const context = {...baseContext, backgroundTasks: createTaskGroup()};
  const monitors = createMonitorService(context);
  return {
    monitors,
    guardian: createGuardianService({...context, monitors}),
    background: createBackgroundService({...context, monitors}),
  };
};
