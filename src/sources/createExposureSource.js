import {URL} from 'whatwg-url-minimum';

import {parseBreachResponse} from '../domain/exposure/parseBreachResponse';
import {parsePasswordRange} from '../domain/exposure/passwordRange';
import {readResponse} from './readResponse';

const appendPathSegment = (baseUrl, segment) => {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/?$/, `/${segment}`);
  return url.href;
};

/**
 * The client of the breach protocols in docs/data-sources.md. Each call takes
 * `{sourceUrl, signal}` and resolves as `readResponse` describes.
 */
export const createExposureSource = sendRequest => ({
  /** An "ok" result has `found` and `breaches`. */
  checkEmail: async (email, {sourceUrl, signal}) => {
    // The body keeps the address out of access logs, unlike the URL.
    const request = {method: 'POST', url: sourceUrl, data: {email}, signal};
    return readResponse(await sendRequest(request), parseBreachResponse);
  },

  /** An "ok" result has `countsBySuffix`. */
  checkPasswordPrefix: async (prefix, {sourceUrl, signal}) => {
    const request = {
      method: 'GET',
      url: appendPathSegment(sourceUrl, prefix),
      headers: {'Add-Padding': 'true'},
      signal,
    };
    return readResponse(await sendRequest(request), parsePasswordRange);
  },
});
