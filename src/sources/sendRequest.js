import axios from 'axios';

import {SECOND_MS} from '../domain/time/units';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
export const MAX_RESPONSE_BYTES = 2 * 1024 * 1024;

/**
 * Sends one HTTP request. A transport failure is a return value, because an
 * axios error holds the request, and that must not reach a log.
 * @param {object} request `url`, `method`, `headers` and `data` go to axios.
 * @param {AbortSignal} request.signal
 * @returns {Promise<{statusCode: number, body: string} |
 *   {failure: 'cancelled' | 'timeout' | 'invalid_response' | 'unreachable'}>}
 */
export const sendRequest = async ({signal, headers, ...config}) => {
  if (signal.aborted) {
    return {failure: 'cancelled'};
  }
  const controller = new AbortController();
  let abortReason = null;
  const abortRequest = reason => {
    abortReason ??= reason;
    controller.abort();
  };
  const cancelRequest = () => abortRequest('cancelled');

  // On iOS axios's own timeout restarts with every received packet.
  const timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS, 'timeout');
  signal.addEventListener('abort', cancelRequest);
  try {
    const {status, data} = await axios.request({
      ...config,
      // The system's HTTP cache would otherwise store a hash prefix on disk.
      headers: {...headers, 'Cache-Control': 'no-store'},
      // React Native sends and stores cookies by default.
      withCredentials: false,
      responseType: 'text',
      validateStatus: null,
      signal: controller.signal,
      // The XMLHttpRequest adapter ignores maxContentLength.
      onDownloadProgress: ({loaded}) => {
        if (loaded > MAX_RESPONSE_BYTES) {
          abortRequest('invalid_response');
        }
      },
    });
    // Progress events are throttled, so a fast response can end before the abort.
    return data.length > MAX_RESPONSE_BYTES
      ? {failure: 'invalid_response'}
      : {statusCode: status, body: data};
  } catch {
    return {failure: abortReason ?? 'unreachable'};
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', cancelRequest);
  }
};
