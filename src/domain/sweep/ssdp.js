import {utf8fromString} from '@exodus/bytes/utf8.js';
import ipaddr from 'ipaddr.js';
import {URL} from 'whatwg-url-minimum';

import {parseHttpMessage} from '../network/httpMessage';
import {normalizeField} from './normalizeField';

export const SSDP_GROUP = '239.255.255.250';
export const SSDP_PORT = 1900;

const NOTIFICATION_KINDS = new Map([
  ['ssdp:alive', 'alive'],
  ['ssdp:byebye', 'byebye'],
]);

/** Encodes a search for root devices, which answer within 1 s (MX). */
export const buildSsdpSearch = () =>
  utf8fromString(
    `M-SEARCH * HTTP/1.1\r\nHOST: ${SSDP_GROUP}:${SSDP_PORT}\r\nMAN: "ssdp:discover"\r\nMX: 1\r\nST: upnp:rootdevice\r\n\r\n`,
  );

const getMessageKind = ({startLine, statusCode, headers}) => {
  if (/^NOTIFY /i.test(startLine)) {
    return NOTIFICATION_KINDS.get(headers.get('nts')?.toLowerCase()) ?? null;
  }
  return statusCode === 200 ? 'response' : null;
};

const isSameIp = (first, second) =>
  ipaddr.isValid(first) &&
  ipaddr.isValid(second) &&
  ipaddr.parse(first).toNormalizedString() ===
    ipaddr.parse(second).toNormalizedString();

const isLocationAllowed = (location, sourceIp) => {
  if (location === null || !URL.canParse(location)) {
    return false;
  }
  const {protocol, hostname} = new URL(location);
  const locationIp = hostname.replace(/^\[|\]$/g, '');
  return (
    ['http:', 'https:'].includes(protocol) && isSameIp(locationIp, sourceIp)
  );
};

/**
 * Parses a search response or notification; returns null for any other `datagram`.
 * `locationAllowed` is true only if `location` is a web URL on `sourceIp`.
 */
export const parseSsdpMessage = ({sourceIp, datagram}) => {
  const message = parseHttpMessage(datagram);
  const kind = getMessageKind(message);
  if (kind === null) {
    return null;
  }
  const getHeader = name => message.headers.get(name) ?? '';
  const location = getHeader('location') || null;
  const uuid = /^uuid:(.*?)(?:::|$)/.exec(getHeader('usn').toLowerCase())?.[1];
  const maxAge = /max-age\s*=\s*(\d+)/i.exec(getHeader('cache-control'))?.[1];
  return {
    kind,
    searchTarget: normalizeField(getHeader(kind === 'response' ? 'st' : 'nt')),
    uuid: normalizeField(uuid),
    location,
    server: normalizeField(getHeader('server')),
    maxAgeSeconds: maxAge ? Number(maxAge) : null,
    locationAllowed: isLocationAllowed(location, sourceIp),
  };
};
