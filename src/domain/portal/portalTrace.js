import {checkLink} from '../links/checkLink';

/**
 * @typedef {object} Hop One request of a check.
 * @property {string} url
 * @property {string} outcome As `portalProbe` reported it.
 * @property {?number} statusCode
 * @property {?('http' | 'refresh')} redirectType
 * @property {?import('./assessTls').Tls} tls
 *
 * @typedef {object} Trace What a check observed.
 * @property {?('reserved' | 'example' | 'gateway' | 'typed')} source The target that led
 *   to the portal. If none did, it is null and `hops` lists every attempt.
 * @property {'portal' | 'validated' | 'undetermined' | 'unreported'} systemState
 * @property {Hop[]} hops
 * @property {string} ending "page", or why the chain stopped before one.
 * @property {?{asksForPassword: boolean, asksForCardNumber: boolean, hasHttpForm: boolean, isComplete: boolean}} page
 */

export const getFinalLink = ({hops}) => checkLink(hops.at(-1).url);

export const findInvalidTlsHop = ({hops}) =>
  hops.find(({tls}) => tls?.problems.length > 0);

/** Whether the page itself, or a form on it, uses http. */
export const isUnencrypted = trace =>
  trace.page !== null &&
  (getFinalLink(trace).scheme === 'http' || trace.page.hasHttpForm);

/** A gateway that does not forward to another host or port may be showing its own settings. */
export const mayBeRouterPage = trace => {
  const {host, port} = getFinalLink(trace);
  return (
    trace.source === 'gateway' &&
    host === checkLink(trace.hops[0].url).host &&
    port === null
  );
};

/** Whether the sign-in page may be at an address that `check` did not reach. */
export const needsAddress = ({verdict, trace}) =>
  verdict === 'unknown' ||
  verdict === 'incomplete' ||
  trace.source === 'typed' ||
  mayBeRouterPage(trace);
