import {getAlertObstacles} from '../../domain/honeypot/honeypotObstacles';

export const readAlertObstacles = async ({platform, alerts}) => {
  const {os, monitorRuntime} = platform;
  const {isPaused, isServiceRunning} = await monitorRuntime.getStatus();
  return getAlertObstacles({
    os,
    isPaused,
    isServiceRunning,
    alertObstacles: await alerts.getAlertObstacles('honeypot'),
  });
};
