import {URL} from 'whatwg-url-minimum';

import {buildHttpRequest} from '../network/httpMessage';
import {MAX_RESPONSE_BYTES} from './portalLimits';

const HTTP_PORT = 80;
const HTTPS_PORT = 443;

/** Builds the `portalProbe` request that gets an http or https `url`. */
export const buildPortalRequest = (url, timeoutMs) => {
  const {protocol, host, hostname, port, pathname, search} = new URL(url);
  const usesTls = protocol === 'https:';
  const defaultPort = usesTls ? HTTPS_PORT : HTTP_PORT;
  return {
    host: hostname.replace(/^\[|\]$/g, ''),
    port: port === '' ? defaultPort : Number(port),
    usesTls,
    payload: buildHttpRequest({method: 'GET', host, path: pathname + search}),
    maxResponseBytes: MAX_RESPONSE_BYTES,
    timeoutMs,
  };
};
