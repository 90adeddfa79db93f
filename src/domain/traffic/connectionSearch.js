import {MAX_QUERY_LENGTH} from '../text/search';

const URL_PATTERN = /https?:\/\/([^\s/?#]*)\S*/g;
// "example.test:443" or "192.0.2.1:443", but not a part of an IPv6 address.
const HOST_AND_PORT_PATTERN = /(\.[\w-]+):(\d*)/g;

const foldText = text =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '');

/** The text of `connection` in which every word of a search must occur. */
export const buildSearchText = connection => {
  const {appLabel, destHost, dnsQuery, destIp, destPort, protocol} = connection;
  return foldText(
    [appLabel, destHost, dnsQuery, destIp, destPort, protocol].join(' '),
  );
};

/** Splits `query` into words. A pasted URL is reduced to its host and port. */
export const parseSearchWords = query =>
  foldText(query.slice(0, MAX_QUERY_LENGTH))
    .replace(URL_PATTERN, '$1')
    .replace(HOST_AND_PORT_PATTERN, '$1 $2')
    .split(/[\s,]+/)
    .filter(Boolean);
