import {v4 as createUuid} from 'uuid';

import * as eventRepository from '../../storage/guardian/guardianEventRepository';

/** Stores and serves the changes that Guardian has seen. */
export const createGuardianTimeline = ({database, clock, onRecordsChanged}) => {
  const changeEvents = async (write, argument) => {
    await write(database, argument);
    onRecordsChanged(['GuardianEvent']);
  };

  const addEvents = ({networkName, events}) => {
    const at = clock.now();
    return changeEvents(
      eventRepository.insertGuardianEvents,
      events.map(event => ({...event, id: createUuid(), at, networkName})),
    );
  };

  return {
    addEvents,
    /** Resolves with the latest `limit` events, newest first. */
    getEvents: limit =>
      eventRepository.getRecentGuardianEvents(database, limit),
    deleteEvent: id => changeEvents(eventRepository.deleteGuardianEvent, id),
    deleteAllEvents: () =>
      changeEvents(eventRepository.deleteAllGuardianEvents),
    purgeRecordsBefore: cutoffTime =>
      changeEvents(eventRepository.deleteGuardianEventsBefore, cutoffTime),
  };
};
