import {
  ALERT_WINDOW_MS,
  buildSourceAlert,
  shouldAlert,
} from '../../domain/honeypot/honeypotAlerts';

/** Sends the alert of each source that is due one, within the limit per `ALERT_WINDOW_MS`. */
export const createSourceNotifier = ({clock, alerts, reportError}) => {
  let alertTimes = [];

  const notifySources = async hits => {
    const now = clock.now();
    // The absolute difference also expires entries after the clock is set back.
    alertTimes = alertTimes.filter(
      time => Math.abs(now - time) < ALERT_WINDOW_MS,
    );
    for (const hit of hits) {
      const alert = buildSourceAlert(hit.source, alertTimes.length);
      if (alert && shouldAlert(hit, now)) {
        alertTimes.push(now);
        await alerts.sendAlert(alert).catch(reportError);
      }
    }
  };

  return {
    notifySources,
    clearHistory: () => {
      alertTimes = [];
    },
  };
};
