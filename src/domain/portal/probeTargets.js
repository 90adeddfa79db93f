// RFC 5737 reserves this address, so only a portal answers for it.
const RESERVED_TARGET = {source: 'reserved', url: 'http://192.0.2.1/'};
const EXAMPLE_TARGET = {source: 'example', url: 'http://example.com/'};

const EXAMPLE_TITLE = '<title>Example Domain</title>';

/** Returns the system's own verdict on `link`. On iOS it is always "unreported". */
export const getSystemState = ({hasCaptivePortal, isValidated}) => {
  if (hasCaptivePortal) {
    return 'portal';
  }
  if (isValidated === null) {
    return 'unreported';
  }
  return isValidated ? 'validated' : 'undetermined';
};

/** Lists the addresses to request, in order, until one leads to a portal. */
export const listProbeTargets = link => {
  if (!link.hasCaptivePortal) {
    return [RESERVED_TARGET];
  }
  const gatewayTargets = link.gateway
    ? [{source: 'gateway', url: `http://${link.gateway}/`}]
    : [];
  return [RESERVED_TARGET, EXAMPLE_TARGET, ...gatewayTargets];
};

/** An error page does not count: transparent proxies send one for unreachable addresses. */
export const isPortalAnswer = ({hops: [firstHop], ending, html}) => {
  const isExampleSite =
    firstHop.url === EXAMPLE_TARGET.url && html?.includes(EXAMPLE_TITLE);
  const hasAnswer =
    ending === 'page' ||
    ending === 'script_redirect' ||
    firstHop.redirectType !== null ||
    firstHop.tls !== null;
  return hasAnswer && !isExampleSite;
};
