import TcpSocket from 'react-native-tcp-socket';
import {v4 as createUuid} from 'uuid';

import {createConnectionQueue} from '../../domain/honeypot/createConnectionQueue';
import {SIGNAL_INTERVAL_MS} from '../../domain/honeypot/honeypotLimits';
import {createClientPool} from './createClientPool';

const formatAddress = ({ip, port}) => `${ip}:${port}`;

export const createListener = () => {
  const queue = createConnectionQueue();
  const serversByAddress = new Map();
  const batchListeners = new Set();
  let signalTimer = null;

  const signalBatch = () => {
    clearTimeout(signalTimer);
    signalTimer = null;
    batchListeners.forEach(listener => listener());
  };

  const scheduleSignal = () => {
    signalTimer ??= setTimeout(signalBatch, SIGNAL_INTERVAL_MS);
  };

  const clients = createClientPool((connectionId, hex) => {
    queue.setPreview(connectionId, hex);
    scheduleSignal();
  });

  const acceptClient = socket => {
    const connection = {
      id: createUuid(),
      remoteIp: socket.remoteAddress,
      remotePort: socket.remotePort,
      localIp: socket.localAddress,
      port: socket.localPort,
      at: Date.now(),
    };
    const isNewSource = !queue.isRecentSource(connection.remoteIp);
    const hasOwnEntry = queue.addConnection(connection);
    if (hasOwnEntry) {
      clients.addClient(socket, connection);
    } else {
      socket.destroy();
    }
    if (isNewSource && hasOwnEntry) {
      signalBatch();
    } else {
      scheduleSignal();
    }
  };

  const bindAddress = address =>
    new Promise(resolve => {
      const key = formatAddress(address);
      const server = TcpSocket.createServer(acceptClient);
      // tcp-socket closes a server that reports an error, during the bind or later.
      server.on('error', error => {
        if (serversByAddress.get(key) === server) {
          serversByAddress.delete(key);
        }
        // The error has no code; its message is the text of strerror.
        resolve(/already in use/i.test(error.message) ? 'busy' : 'failed');
      });
      server.listen({host: address.ip, port: address.port}, () => {
        serversByAddress.set(key, server);
        resolve('listening');
      });
    });

  const setAddresses = addresses => {
    const keptKeys = addresses.map(formatAddress);
    for (const [key, server] of serversByAddress) {
      if (!keptKeys.includes(key)) {
        serversByAddress.delete(key);
        server.close();
      }
    }
    if (addresses.length === 0) {
      // Their timeouts would not fire in a suspended app.
      clients.closeAllClients();
    }
    return Promise.all(
      addresses.map(async address => ({
        port: address.port,
        status: serversByAddress.has(formatAddress(address))
          ? 'listening'
          : await bindAddress(address),
      })),
    );
  };

  return {
    setAddresses,
    takeBatch: async () => queue.takeBatch(),
    subscribeToBatches: listener => {
      batchListeners.add(listener);
      return () => {
        batchListeners.delete(listener);
      };
    },
  };
};
