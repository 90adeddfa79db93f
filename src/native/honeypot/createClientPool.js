import {toHex} from '@exodus/bytes/hex.js';

import {groupBy} from '../../domain/collections/groupBy';
import {
  CLIENT_TIMEOUT_MS,
  MAX_CLIENTS,
  MAX_PREVIEW_BYTES,
} from '../../domain/honeypot/honeypotLimits';

/** On iOS, reads the first bytes of accepted sockets into `onPreview(connectionId, hex)`, and never writes to them. */
export const createClientPool = onPreview => {
  // In order of acceptance.
  const clients = new Set();

  const findOldestClientOfBusiestSource = () => {
    const groups = [...groupBy(clients, ({remoteIp}) => remoteIp).values()];
    const maxCount = Math.max(...groups.map(group => group.length));
    return groups.find(group => group.length === maxCount)[0];
  };

  const removeClient = client => {
    clearTimeout(client.timer);
    clients.delete(client);
  };

  const closeClient = client => {
    removeClient(client);
    client.socket.destroy();
  };

  const addClient = (socket, {id, remoteIp}) => {
    if (clients.size >= MAX_CLIENTS) {
      closeClient(findOldestClientOfBusiestSource());
    }
    const timer = setTimeout(() => closeClient(client), CLIENT_TIMEOUT_MS);
    const client = {socket, remoteIp, timer};
    clients.add(client);

    let hex = '';
    let remainingBytes = MAX_PREVIEW_BYTES;
    socket.on('data', chunk => {
      const keptBytes = chunk.subarray(0, remainingBytes);
      hex += toHex(keptBytes);
      remainingBytes -= keptBytes.length;
      onPreview(id, hex);
      if (remainingBytes === 0) {
        closeClient(client);
      }
    });
    // tcp-socket has already destroyed a socket that reports an error.
    socket.on('error', () => removeClient(client));
    socket.on('close', () => removeClient(client));
  };

  return {addClient, closeAllClients: () => clients.forEach(closeClient)};
};
