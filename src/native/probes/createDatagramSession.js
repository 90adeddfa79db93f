import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {v4 as createUuid} from 'uuid';

// How long a socket collects replies after its last datagram.
const LISTEN_MS = 2000;

/** The session members that the native module `Probes` has on both platforms. */
export const createDatagramSession = (Probes, {localIp}) => {
  const sessionId = createUuid();
  let isClosed = false;

  // Pulling one batch at a time keeps a flood of replies off the JavaScript thread.
  const receiveDatagrams = async onDatagram => {
    let datagrams = await Probes.receiveDatagrams(sessionId);
    while (!isClosed) {
      for (const datagram of datagrams) {
        onDatagram({...datagram, payload: fromBase64(datagram.payload)});
      }
      datagrams = await Probes.receiveDatagrams(sessionId);
    }
  };

  return {
    sessionId,
    open: async ({onDatagram, onError}) => {
      await Probes.openSession(sessionId, localIp);
      receiveDatagrams(onDatagram).catch(error => {
        if (!isClosed) {
          onError(error);
        }
      });
    },
    sendDatagrams: ({protocol, datagrams, durationMs}) =>
      Probes.sendDatagrams(sessionId, {
        protocol,
        datagrams: datagrams.map(datagram => ({
          ...datagram,
          payload: toBase64(datagram.payload),
        })),
        durationMs,
        listenMs: LISTEN_MS,
      }),
    close: () => {
      isClosed = true;
      return Probes.closeSession(sessionId);
    },
  };
};
