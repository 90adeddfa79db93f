import {URL} from 'whatwg-url-minimum';

import {checkLink, MAX_LINK_LENGTH} from '../links/checkLink';
import {isWebScheme} from '../links/schemes';
import {inspectPage} from './inspectPage';
import {parseResponse} from './parseResponse';

const REDIRECT_STATUS_CODES = [301, 302, 303, 307, 308];
// RFC 6585, section 6: a portal may send its page with status 511.
const PAGE_STATUS_CODES = [200, 203, 511];

// A longer delay is a session timeout, not a redirect.
const MAX_REFRESH_DELAY_SECONDS = 10;
const REFRESH_PREFIX_PATTERN = /^([\d.]+)[\s;,]+(?:url\s*=\s*)?(["']?)/i;

/** Returns the target of a refresh such as "0; url='/login'", or null. */
const readRefreshTarget = refresh => {
  const content = refresh.trim();
  const [prefix, delay, quote] = REFRESH_PREFIX_PATTERN.exec(content) ?? [];
  if (!prefix || Number(delay) > MAX_REFRESH_DELAY_SECONDS) {
    return null;
  }
  const target = content.slice(prefix.length);
  return (quote ? target.split(quote)[0] : target) || null;
};

const buildRedirect = (target, baseUrl, redirectType) => {
  const url =
    target.length <= MAX_LINK_LENGTH ? URL.parse(target, baseUrl) : null;
  const link = url && checkLink(url.href);
  return link?.url && isWebScheme(link.scheme)
    ? {redirectType, nextUrl: link.url}
    : {redirectType, ending: 'blocked_redirect'};
};

const interpretPage = (url, {headers, body, isComplete}) => {
  if ((headers.get('content-encoding') ?? 'identity') !== 'identity') {
    return {ending: 'unreadable'};
  }
  const {refresh, hasControls, hasScriptRedirect, ...page} = inspectPage(body);
  // The user can act on a page with controls, so it is judged even if it forwards.
  if (!hasControls) {
    const target = readRefreshTarget(headers.get('refresh') ?? refresh ?? '');
    if (target !== null) {
      return buildRedirect(target, url, 'refresh');
    }
    if (hasScriptRedirect) {
      return {ending: 'script_redirect'};
    }
  }
  if (body.trim() === '') {
    return {ending: 'unreadable'};
  }
  return {
    ending: 'page',
    page: {...page, isComplete: isComplete && page.isComplete},
    html: body,
  };
};

const interpretResponse = (url, response) => {
  const {statusCode, headers} = response;
  if (REDIRECT_STATUS_CODES.includes(statusCode) && headers.has('location')) {
    return buildRedirect(headers.get('location'), url, 'http');
  }
  if (PAGE_STATUS_CODES.includes(statusCode)) {
    return interpretPage(url, response);
  }
  return {ending: statusCode === null ? 'unreadable' : 'error_status'};
};

/**
 * Decides what follows the `portalProbe` result for `url`: a request for
 * `nextUrl`, or an `ending`. The ending "page" comes with `page` and `html`.
 */
export const interpretResult = (url, result) => {
  if (result.response.length === 0) {
    const ending = result.outcome === 'tls_failed' ? 'tls_failed' : 'no_answer';
    return {statusCode: null, ending};
  }
  const response = parseResponse(result);
  return {statusCode: response.statusCode, ...interpretResponse(url, response)};
};
