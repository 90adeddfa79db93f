import {fromBase64, toBase64} from '@exodus/bytes/base64.js';
import {v4 as createUuid} from 'uuid';

/**
 * @typedef {object} PortalRequest
 * @property {string} host A name, or an IP address without brackets.
 * @property {number} port
 * @property {boolean} usesTls
 * @property {Uint8Array} payload
 * @property {number} maxResponseBytes
 * @property {number} timeoutMs Covers DNS, connecting, the handshake and the response.
 *
 * @typedef {object} PortalResult
 * @property {'closed' | 'size_limit' | 'timeout' | 'cancelled' | 'dns_failed' | 'connect_failed' |
 *   'tls_failed' | 'transfer_failed' | 'bind_failed' | 'local_network_denied'} outcome
 *   "bind_failed" occurs only on Android, and "local_network_denied" only on iOS.
 * @property {Uint8Array} response The bytes received, whatever the outcome.
 * @property {Uint8Array[]} certificates DER, the server's first. Present even if invalid.
 * @property {boolean} isChainTrusted The system's validation, which omits the host name.
 */

/** `nativeModule` is `LocalNetworkPortal` or, on the test LAN, a JVM with the same methods. */
export const createPortalProbe = nativeModule => ({
  /**
   * Makes one request over Wi-Fi. Aborting `signal` ends it as "cancelled".
   * @param {PortalRequest} request
   * @param {AbortSignal} signal
   * @returns {Promise<PortalResult>}
   */
  sendRequest: async (request, signal) => {
    const requestId = createUuid();
    const cancelRequest = () => nativeModule.cancelRequest(requestId);
    signal.addEventListener('abort', cancelRequest);
    try {
      const result = await nativeModule.sendRequest(requestId, {
        ...request,
        payload: toBase64(request.payload),
      });
      return {
        ...result,
        response: fromBase64(result.response),
        certificates: result.certificates.map(base64 => fromBase64(base64)),
      };
    } finally {
      signal.removeEventListener('abort', cancelRequest);
    }
  },
});
