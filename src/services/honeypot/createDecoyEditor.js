import pLimit from 'p-limit';
import {v4 as createUuid} from 'uuid';

import {parseDecoyPort} from '../../domain/honeypot/decoyPorts';
import * as portRepository from '../../storage/honeypot/honeypotPortRepository';

/** Adds, switches and deletes decoys. Each change reaches the sockets and the background service. */
export const createDecoyEditor = (context, syncListeners) => {
  const {database, onWatchersChanged, reportError} = context;
  const enqueue = pLimit(1);

  const applyChange = async (writeChange, change) => {
    await writeChange(database, change);
    // A service that fails to start shows as an obstacle, and must not keep the sockets from changing.
    await onWatchersChanged().catch(reportError);
    await syncListeners();
  };

  const addDecoy = async portText => {
    const decoys = await portRepository.getHoneypotPorts(database);
    const {port, error = null} = parseDecoyPort(portText, decoys);
    if (error === null) {
      const decoy = {id: createUuid(), port};
      await applyChange(portRepository.insertHoneypotPort, decoy);
    }
    return {error};
  };

  return {
    /** Resolves with `{error}`, which is set if `portText` was refused. A busy port is added. */
    addDecoy: portText => enqueue(addDecoy, portText),
    /** @param {{id: string, isEnabled: boolean}} change */
    setDecoyEnabled: change =>
      enqueue(applyChange, portRepository.updateHoneypotPortEnabled, change),
    deleteDecoy: id =>
      enqueue(applyChange, portRepository.deleteHoneypotPort, id),
    waitForChanges: () => enqueue(() => {}),
  };
};
