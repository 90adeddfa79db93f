import {formatCount} from '../text/numberFormat';
import {getEventRoute, TIMELINE_ROUTE} from './guardianEventTypes';

const MAX_LISTED_EVENTS = 3;

const summarizeEvent = (event, networkName) => ({
  title: event.title,
  body: `${networkName} · ${event.detail}`,
  route: getEventRoute(event),
});

const summarizeEvents = (events, networkName) => {
  const titles = events.slice(0, MAX_LISTED_EVENTS).map(event => event.title);
  const unlistedCount = events.length - titles.length;
  return {
    title: `${formatCount(events.length, 'change')} on ${networkName}`,
    body: [...titles, unlistedCount > 0 && `${unlistedCount} more`]
      .filter(Boolean)
      .join(' · '),
    route: TIMELINE_ROUTE,
  };
};

/**
 * Builds the one alert for all `events` of a run. It replaces the previous alert
 * of its `topic`, because Android caps the number of notifications per app.
 */
export const buildGuardianAlert = ({topic, networkName, events}) => ({
  id: `guardian:${topic}`,
  category: 'guardian',
  isAudible: true,
  ...(events.length === 1
    ? summarizeEvent(events[0], networkName)
    : summarizeEvents(events, networkName)),
});
