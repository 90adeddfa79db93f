import {assessTls} from '../../domain/portal/assessTls';
import {interpretResult} from '../../domain/portal/interpretResult';
import {parseCertificate} from '../../domain/portal/parseCertificate';
import {
  MAX_CERTIFICATE_COUNT,
  MAX_REDIRECT_COUNT,
  REQUEST_TIMEOUT_MS,
} from '../../domain/portal/portalLimits';
import {buildPortalRequest} from '../../domain/portal/portalRequest';

const readTls = (request, {certificates, isChainTrusted, response}, now) => {
  const hasHandshake = certificates.length > 0 || response.length > 0;
  if (!request.usesTls || !hasHandshake) {
    return null;
  }
  return assessTls({
    certificates: certificates
      .slice(0, MAX_CERTIFICATE_COUNT)
      .map(parseCertificate),
    isChainTrusted,
    host: request.host,
    now,
  });
};

const requestHop = async (url, {portalProbe, clock, deadline, signal}) => {
  const remainingMs = Math.max(1, deadline - clock.now());
  const timeoutMs = Math.min(REQUEST_TIMEOUT_MS, remainingMs);
  const request = buildPortalRequest(url, timeoutMs);
  const result = await portalProbe.sendRequest(request, signal);
  const {
    statusCode,
    redirectType = null,
    ...step
  } = interpretResult(url, result);
  const tls = readTls(request, result, clock.now());
  return {
    ...step,
    hop: {url, outcome: result.outcome, statusCode, redirectType, tls},
  };
};

const findExceededLimit = (hops, nextUrl, {clock, deadline, signal}) => {
  if (signal.aborted) {
    return 'cancelled';
  }
  // A portal may register the phone and then send it back to a URL once.
  if (hops.filter(({url}) => url === nextUrl).length > 1) {
    return 'redirect_loop';
  }
  if (hops.length > MAX_REDIRECT_COUNT) {
    return 'too_many_redirects';
  }
  return clock.now() >= deadline ? 'time_limit' : null;
};

/**
 * Requests `url` and each address that it redirects to.
 * `session.onRequest({url, hops})` is called before each request.
 * @returns {Promise<{hops: object[], ending: string, page: ?object, html: ?string}>}
 */
export const followRedirects = async (url, session, previousHops = []) => {
  session.onRequest({url, hops: previousHops});
  const step = await requestHop(url, session);
  const hops = [...previousHops, step.hop];
  const ending = step.ending ?? findExceededLimit(hops, step.nextUrl, session);
  return ending === null
    ? followRedirects(step.nextUrl, session, hops)
    : {hops, ending, page: step.page ?? null, html: step.html ?? null};
};
