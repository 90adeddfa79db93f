import {utf8fromString, utf8toString} from '@exodus/bytes/utf8.js';

import {parseHttpMessage} from '../../../src/domain/network/httpMessage';
import {buildTlsResult} from './portalAnswers';

const RESPONSE_LATENCY_MS = 450;

const EMPTY_RESULT = {
  response: new Uint8Array(),
  certificates: [],
  isChainTrusted: false,
};

const readRequestUrl = ({usesTls, payload}) => {
  const {startLine, headers} = parseHttpMessage(utf8toString(payload));
  const [, path] = startLine.split(' ');
  return `${usesTls ? 'https' : 'http'}://${headers.get('host')}${path}`;
};

/** The web servers that each site's Wi-Fi reaches. At first nothing answers. */
export const createPortalFakes = ({clock, localNetwork, simulateLatency}) => {
  const answersBySite = {};
  const requestedUrls = [];
  let isWebViewFailing = false;

  const waitUnlessAborted = (durationMs, signal) =>
    new Promise(resolve => {
      signal.addEventListener('abort', resolve);
      simulateLatency(durationMs).then(() => {
        signal.removeEventListener('abort', resolve);
        resolve();
      });
    });

  const sendRequest = async (request, signal) => {
    const url = readRequestUrl(request);
    const answer = answersBySite[localNetwork.simulator.getSite()]?.[url];
    requestedUrls.push(url);
    await waitUnlessAborted(
      answer ? RESPONSE_LATENCY_MS : request.timeoutMs,
      signal,
    );
    if (signal.aborted) {
      return {...EMPTY_RESULT, outcome: 'cancelled'};
    }
    if (!answer?.text) {
      return {...EMPTY_RESULT, outcome: answer?.outcome ?? 'timeout'};
    }
    return {
      ...EMPTY_RESULT,
      ...(request.usesTls &&
        buildTlsResult({host: request.host, now: clock.now()}, answer.tls)),
      outcome: answer.outcome ?? 'closed',
      response: utf8fromString(answer.text),
    };
  };

  return {
    portalProbe: {
      sendRequest,
      simulator: {
        /** Replaces the current site's answers with a value like those of `SAMPLE_PORTALS`. */
        setAnswers: answersByUrl => {
          answersBySite[localNetwork.simulator.getSite()] = answersByUrl;
        },
        setWebViewFailing: isFailing => {
          isWebViewFailing = isFailing;
        },
        isWebViewFailing: () => isWebViewFailing,
        getRequestedUrls: () => [...requestedUrls],
      },
    },
  };
};
