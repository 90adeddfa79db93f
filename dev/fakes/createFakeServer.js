import {waitForAbort} from '../../src/services/concurrency/waitForAbort';

const RESPONSE_LATENCY_MS = 700;
const TIMEOUT_LATENCY_MS = 10000;

const FAULT_RESPONSES = {
  timeout: {failure: 'timeout'},
  rate_limited: {statusCode: 429, body: ''},
  server_error: {statusCode: 500, body: ''},
  portal_page: {
    statusCode: 200,
    body: '<html><h1>Sign in to Wi-Fi</h1></html>',
  },
};

/**
 * A stand-in for src/sources/sendRequest.js that reaches only `origin`.
 * `buildBody(url, data)` returns the response body, or null for a 404.
 */
export const createFakeServer = (context, {origin, buildBody}) => {
  const {localNetwork, simulateLatency} = context;
  const requests = [];
  let fault = null;

  const sendRequest = async ({signal, ...request}) => {
    requests.push(request);
    await Promise.race([
      waitForAbort(signal),
      simulateLatency(
        fault === 'timeout' ? TIMEOUT_LATENCY_MS : RESPONSE_LATENCY_MS,
      ),
    ]);
    if (signal.aborted) {
      return {failure: 'cancelled'};
    }
    const url = new URL(request.url);
    const {isOnline} = await localNetwork.getNetworkState();
    if (!isOnline || url.origin !== origin) {
      return {failure: 'unreachable'};
    }
    if (fault !== null) {
      return FAULT_RESPONSES[fault];
    }
    const body = buildBody(url, request.data);
    return body === null
      ? {statusCode: 404, body: ''}
      : {statusCode: 200, body};
  };

  return {
    sendRequest,
    simulator: {
      getRequests: () => requests,
      /** `nextFault` is a key of `FAULT_RESPONSES`, or null. */
      setFault: nextFault => {
        fault = nextFault;
      },
    },
  };
};
