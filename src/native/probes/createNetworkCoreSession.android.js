import {fromBase64, toBase64} from '@exodus/bytes/base64.js';

import {createDatagramSession} from './createDatagramSession';

const encodeTarget = ({ip, port, exchange}) => ({
  ip,
  port,
  exchange: exchange
    ? {...exchange, request: toBase64(exchange.request)}
    : null,
});

/**
 * A session over android/network-core. `Probes` is the Android native module or,
 * on the test LAN, a JVM child process with the same methods.
 */
export const createNetworkCoreSession = (Probes, options) => {
  const {sessionId, ...datagramSession} = createDatagramSession(
    Probes,
    options,
  );

  return {
    ...datagramSession,
    connectTcp: async ({targets, timeoutMs}) => {
      const results = await Probes.connectTcp(sessionId, {
        targets: targets.map(encodeTarget),
        timeoutMs,
      });
      return results.map(({status, response}) => ({
        status,
        response: fromBase64(response),
      }));
    },
    checkArp: request => Probes.checkArp(sessionId, request),
    readArpTable: () => Probes.readArpTable(),
    waitFor: durationMs => Probes.waitFor(sessionId, durationMs),
  };
};
