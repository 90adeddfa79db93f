import pLimit from 'p-limit';

import {
  buildSourceDetection,
  getFindingKey,
} from '../../domain/honeypot/honeypotFindings';
import {
  MAX_EVENTS,
  MAX_EVENTS_PER_SOURCE,
} from '../../domain/honeypot/honeypotLimits';
import {
  getSourceKey,
  groupEventsBySource,
} from '../../domain/honeypot/honeypotSources';
import * as eventRepository from '../../storage/honeypot/honeypotEventRepository';
import {createSourceNotifier} from './createSourceNotifier';
import {identifySource} from './identifySource';

const storeEvents = async (transaction, {events, previews, hits}) => {
  await eventRepository.insertHoneypotEvents(transaction, events);
  await eventRepository.updateHoneypotPreviews(transaction, previews);
  for (const {source} of hits) {
    await eventRepository.trimSourceEvents(
      transaction,
      source,
      MAX_EVENTS_PER_SOURCE,
    );
  }
  await eventRepository.trimHoneypotEvents(transaction, MAX_EVENTS);
};

/** Turns the listener's queued connections into alerts, log events and findings. */
export const createConnectionRecorder = (context, getNetworkId) => {
  const {platform, database, findings, onRecordsChanged} = context;
  const enqueue = pLimit(1);
  const notifier = createSourceNotifier(context);
  let isStarted = false;
  // Between drains it holds only the events of failed writes, for the next drain to retry.
  let unsavedEvents = [];
  // The sources of `unsavedEvents` that the notifier has handled.
  let notifiedKeys = new Set();

  const takeEvents = async () => {
    const {connections, previews} = await platform.honeypot.takeBatch();
    const networkId = await getNetworkId();
    // Whatever the phone itself sends to a decoy comes from `localIp`.
    const newEvents = connections
      .filter(({remoteIp, localIp}) => remoteIp !== localIp)
      .map(connection => ({...connection, networkId, preview: ''}));
    const events = [...unsavedEvents, ...newEvents].map(event => ({
      ...event,
      preview: previews[event.id] ?? event.preview,
    }));
    return {events, previews};
  };

  const buildHit = async sourceTotals => {
    const identity = await identifySource(context, sourceTotals);
    const source = {...sourceTotals, ...identity};
    const storedFinding = await findings.getFindingBySubject(
      getFindingKey(source),
    );
    const detection = buildSourceDetection(source, storedFinding);
    return {source, storedFinding, detection};
  };

  const drainConnections = async () => {
    const {events, previews} = await takeEvents();
    if (events.length === 0 && Object.keys(previews).length === 0) {
      return;
    }
    unsavedEvents = events.slice(-MAX_EVENTS);
    const hits = await Promise.all(groupEventsBySource(events).map(buildHit));
    // Alerts precede the writes, so that a full disk cannot suppress them.
    await notifier.notifySources(
      hits.filter(({source}) => !notifiedKeys.has(getSourceKey(source))),
    );
    notifiedKeys = new Set(events.map(getSourceKey));
    await database.runTransaction(transaction =>
      storeEvents(transaction, {events, previews, hits}),
    );
    onRecordsChanged(['HoneypotEvent']);
    if (hits.length > 0) {
      await findings.recordFindings({detected: hits.map(hit => hit.detection)});
    }
    unsavedEvents = [];
    notifiedKeys.clear();
  };

  return {
    drainConnections: () =>
      enqueue(() => (isStarted ? drainConnections() : undefined)),
    start: () => {
      isStarted = true;
    },
    /** Discards what is queued, so that it does not reappear after "Erase all data". */
    stop: () => {
      isStarted = false;
      return enqueue(async () => {
        unsavedEvents = [];
        notifiedKeys.clear();
        notifier.clearHistory();
        await platform.honeypot.takeBatch();
      });
    },
  };
};
