import {toHex} from '@exodus/bytes/hex.js';
import {latin1fromString} from '@exodus/bytes/single-byte.js';
import {v4 as createUuid} from 'uuid';

import {createConnectionQueue} from '../../../src/domain/honeypot/createConnectionQueue';
import {MAX_PREVIEW_BYTES} from '../../../src/domain/honeypot/honeypotLimits';
import {createFakeEmitter} from '../createFakeEmitter';

const FIRST_EPHEMERAL_PORT = 49152;
const EPHEMERAL_PORT_COUNT = 16384;

/** Decoy sockets that only the simulator connects to. A `payload` is a string with one character per byte. */
export const createHoneypotFakes = ({os, clock, monitorRuntime}) => {
  const queue = createConnectionQueue();
  const batchListeners = createFakeEmitter();
  const bindFailures = new Map();
  let boundAddresses = [];
  let acceptedCount = 0;

  const setAddresses = async addresses => {
    boundAddresses = addresses.filter(({port}) => !bindFailures.get(port));
    return addresses.map(({port}) => ({
      port,
      status: bindFailures.get(port) ?? 'listening',
    }));
  };

  const queuePayload = (connectionId, payload) =>
    queue.setPreview(
      connectionId,
      toHex(latin1fromString(payload.slice(0, MAX_PREVIEW_BYTES))),
    );

  const queueConnection = ({remoteIp, port, payload, at = clock.now()}) => {
    const localIp = boundAddresses.find(address => address.port === port)?.ip;
    if (!localIp) {
      return null;
    }
    acceptedCount += 1;
    const id = createUuid();
    const remotePort =
      FIRST_EPHEMERAL_PORT + (acceptedCount % EPHEMERAL_PORT_COUNT);
    const connection = {id, remoteIp, remotePort, localIp, port, at};
    if (queue.addConnection(connection) && payload) {
      queuePayload(id, payload);
    }
    return id;
  };

  const signalBatch = () =>
    os === 'android'
      ? monitorRuntime.simulator.deliverEvent('honeypot_connection')
      : batchListeners.emit();

  return {
    honeypot: {
      setAddresses,
      takeBatch: async () => queue.takeBatch(),
      subscribeToBatches: batchListeners.subscribe,
      simulator: {
        getListeningPorts: () => boundAddresses.map(({port}) => port),
        /** Makes the next binds of `port` end as "busy" or "failed", or succeed again with null. */
        setBindFailure: (port, status) => {
          bindFailures.set(port, status);
        },
        /**
         * Opens `count` connections. Resolves, once the app has handled them,
         * with the id of the first, or with null if the port refused it.
         */
        connectClient: async ({count = 1, ...client}) => {
          const ids = Array.from({length: count}, () =>
            queueConnection(client),
          );
          await signalBatch();
          return ids[0];
        },
        sendPayload: (connectionId, payload) => {
          queuePayload(connectionId, payload);
          return signalBatch();
        },
      },
    },
  };
};
