import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {parseXml} from '@rgrove/parse-xml';
import {URL} from 'whatwg-url-minimum';

import {buildHttpRequest, parseHttpMessage} from '../network/httpMessage';
import {normalizeField} from './normalizeField';

const DEFAULT_HTTP_PORT = 80;
const MAX_DESCRIPTION_BYTES = 65536;
const DESCRIPTION_TIMEOUT_MS = 1500;

/**
 * Returns the TCP target that downloads the description which an SSDP message
 * from `ip` names, or null unless that is a plain HTTP URL on `ip` itself.
 */
export const buildDescriptionTarget = (ip, {location, locationAllowed}) => {
  const url = locationAllowed ? new URL(location) : null;
  if (url?.protocol !== 'http:' || url.port === '0') {
    return null;
  }
  return {
    ip,
    port: Number(url.port || DEFAULT_HTTP_PORT),
    exchange: {
      request: buildHttpRequest({
        method: 'GET',
        host: url.host,
        path: url.pathname + url.search,
      }),
      maxResponseBytes: MAX_DESCRIPTION_BYTES,
      readsUntilClose: true,
      timeoutMs: DESCRIPTION_TIMEOUT_MS,
    },
  };
};

const findChild = (element, localName) =>
  element?.children.find(child => child.name?.split(':').pop() === localName);

const parseRootElement = xml => {
  try {
    // Some servers send the terminator of their C string.
    const source = xml.replaceAll('\0', '').trim();
    return parseXml(source, {ignoreUndefinedEntities: true}).root;
  } catch {
    // Malformed XML, or nesting deep enough to overflow the stack.
    return null;
  }
};

/** Reads the root device from the bytes of an HTTP `response`, or returns null. */
export const parseUpnpDescription = response => {
  const {statusCode, body} = parseHttpMessage(utf8toStringLoose(response));
  const device =
    statusCode === 200 ? findChild(parseRootElement(body), 'device') : null;
  if (!device) {
    return null;
  }
  const readField = name =>
    normalizeField(
      findChild(device, name)?.children.find(child => child.type === 'text')
        ?.text,
    );
  return {
    deviceType: readField('deviceType'),
    friendlyName: readField('friendlyName'),
    manufacturer: readField('manufacturer'),
    modelName: readField('modelName'),
  };
};
