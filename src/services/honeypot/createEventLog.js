import {getFindingKey} from '../../domain/honeypot/honeypotFindings';
import {getSourceKey} from '../../domain/honeypot/honeypotSources';
import * as eventRepository from '../../storage/honeypot/honeypotEventRepository';
import {identifySource} from './identifySource';

/** Reads and deletes events. Hosts are looked up on each read, so a later sweep or rename shows. */
export const createEventLog = context => {
  const {database, findings, onRecordsChanged} = context;

  const identifySources = async records => {
    const identities = new Map();
    for (const record of records) {
      const key = getSourceKey(record);
      if (!identities.has(key)) {
        identities.set(key, await identifySource(context, record));
      }
    }
    return records.map(record => ({
      ...record,
      ...identities.get(getSourceKey(record)),
    }));
  };

  /** Resolves with the latest events, of one `{networkId, remoteIp}` if `source` is given. */
  const getEvents = async ({source, limit}) =>
    identifySources(
      source
        ? await eventRepository.getSourceEvents(database, source, limit)
        : await eventRepository.getRecentHoneypotEvents(database, limit),
    );

  /** Resolves with the event and its `host`, `network` and `finding`, or with null. */
  const getEvent = async id => {
    const event = await eventRepository.getHoneypotEvent(database, id);
    return (
      event && {
        ...event,
        ...(await identifySource(context, event)),
        finding: await findings.getFindingBySubject(getFindingKey(event)),
      }
    );
  };

  const runDeletion = async (deleteRows, ...parameters) => {
    await deleteRows(database, ...parameters);
    onRecordsChanged(['HoneypotEvent']);
  };

  return {
    getEvents,
    getEvent,
    getSources: async limit =>
      identifySources(await eventRepository.getRecentSources(database, limit)),
    deleteEvent: id => runDeletion(eventRepository.deleteHoneypotEvent, id),
    deleteAllEvents: () => runDeletion(eventRepository.deleteAllHoneypotEvents),
    purgeRecordsBefore: cutoffTime =>
      runDeletion(eventRepository.deleteHoneypotEventsBefore, cutoffTime),
  };
};
